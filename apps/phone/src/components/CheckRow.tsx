import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  checked: boolean;
  onChange: (checked: boolean) => void;
  actions?: ReactNode;
}

export function CheckRow({ checked, onChange, ...props }: Props) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      icon={checked ? SquareCheckBig : Square}
      iconTone={checked ? 'accent' : 'muted'}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}
