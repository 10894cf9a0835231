import { Button } from './Button';
import type { Glyph } from './Icon';
import type { TappableProps } from './Tappable';
import { usePalette } from '@/theme';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Give it for a filter or choice; leave it out for a preset that only acts. */
  selected?: boolean;
}

export function Chip({ selected, style, ...props }: Props) {
  const { surface } = usePalette();
  return (
    <Button
      compact
      kind={selected ? 'primary' : 'outline'}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[!selected && { backgroundColor: surface }, style]}
      {...props}
    />
  );
}
