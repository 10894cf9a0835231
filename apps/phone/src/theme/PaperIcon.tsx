import X from 'lucide-react-native/icons/x';

/** Stands in for Paper's icon font. Of the Paper parts in use, only a close button draws from it. */
export default function PaperIcon({ color, size }: { color: string; size: number }) {
  return <X color={color} size={size} />;
}
