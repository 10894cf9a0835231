import { planLevelling, type Corner, type Tilt } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { usePaced, type Paced } from '@/components/dial/paced';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

const corners = {
  left: ['frontLeft', 'rearLeft'],
  right: ['frontRight', 'rearRight'],
} satisfies Record<string, Corner[]>;

interface Props {
  written: Paced<Tilt>;
  caravan: Caravan;
  side: keyof typeof corners;
}

function Height({ written, caravan, side, corner }: Props & { corner: Corner }) {
  const format = useFormat();
  const tilt = usePaced(written, (shown) => shown);
  return (
    <AppText variant="strong" maxFontSizeMultiplier={1.1} style={styles[side]}>
      {format.quantity(-planLevelling(caravan, tilt).cornerDropMm[corner], 'length')}
    </AppText>
  );
}

/** How far the two corners of one side lie below the highest of all. */
export function CornerHeights(props: Props) {
  const { t } = useTranslation();
  return corners[props.side].map((corner) => (
    <View key={corner} accessible testID={`corner-${corner}`}>
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.3}
        style={styles[props.side]}
      >
        {t(`level.corners.${corner}`)}
      </AppText>
      <Height {...props} corner={corner} />
    </View>
  ));
}

// The words lean towards the drawing between them.
const styles = StyleSheet.create({ left: { textAlign: 'right' }, right: { textAlign: 'left' } });
