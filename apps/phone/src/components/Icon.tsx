import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { size as sizes, usePalette, type Tone } from '@/theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

const rigid = { flexShrink: 0, pointerEvents: 'none' } as const;

/** Decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'text',
  size = sizes.icon,
  filled = false,
}: Props) {
  const color = usePalette()[tone];
  return <Drawing color={color} fill={filled ? color : 'none'} size={size} style={rigid} />;
});
