import { useTranslation } from '@/hooks/useTranslation';
import { Sheet } from '../sheet/Sheet';
import { PositionPicker, type PositionPickerProps } from './PositionPicker';

interface Props extends PositionPickerProps {
  visible?: boolean;
  title?: string;
  /** Also called after a pick. */
  onClose: () => void;
}

export function PositionPickerModal({ visible = true, title, onClose, onPick, ...picker }: Props) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Sheet title={title ?? t('map.choosePosition')} onClose={onClose}>
      <PositionPicker
        {...picker}
        onPick={(position) => {
          onPick(position);
          onClose();
        }}
      />
    </Sheet>
  );
}
