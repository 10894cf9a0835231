import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type Glyph } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { radius, space, themed, type Tone } from '@/theme';

interface Props {
  glyph: Glyph;
  title: string;
  detail: string;
  tone?: Tone;
  testID?: string;
  onPress: () => void;
}

export function TrayChip({ glyph, title, detail, tone = 'muted', ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable style={styles.chip} {...props}>
      <Icon glyph={glyph} size={18} />
      <View style={styles.words}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="note" tone={tone} maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themed(({ surface, outline }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md - 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: surface,
  },
  words: { flexShrink: 1 },
}));
