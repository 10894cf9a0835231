import {
  assessLoad,
  placeOf,
  previewPlaces,
  type LoadAssessment,
  type Place,
} from '@caravan/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, space } from '@/theme';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import type { Planner } from '../../hooks/usePlanner';
import { usePreviewWords } from '../../hooks/usePreviewWords';
import { StatusText } from '../StatusText';

interface Props {
  planner: Planner;
  item: PlanItem;
  onMove: (to: Place, qty: number) => void;
}

/** Every place that some or all of an item can go, laid out like the plan, with what each gives. */
export function MoveTo({ planner: { caravan, items }, item, onMove }: Props) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const [staying, setStaying] = useState(0);
  const qty = Math.max(1, item.qty - staying);
  const previewOf = usePreviewWords();
  // `item` may hold what is still being typed, so the figures are worked out with it.
  const load = assessLoad(
    caravan,
    items.map((other) => (other.id === item.id ? item : other)),
  );
  const previews = Object.entries(previewPlaces(caravan, load, item, qty)) as [
    Place,
    LoadAssessment,
  ][];

  function card([place, after]: [Place, LoadAssessment]) {
    const isHere = place === placeOf(caravan, item);
    const { figure, status, objection } = previewOf(caravan, item, place, after);
    const isAlone = place === 'Z1' || (caravan.racks.length === 1 && place.endsWith('Rack'));
    return (
      <Card
        key={place}
        selected={isHere}
        style={[styles.place, isAlone && styles.fullWidth]}
        onPress={isHere ? undefined : () => onMove(place, qty)}
      >
        <AppText variant="captionStrong" style={styles.name}>
          {words.place(caravan, place)}
        </AppText>
        {isHere ? (
          <AppText variant="caption" tone="muted">
            {t('load.item.here')}
          </AppText>
        ) : (
          <StatusText
            status={status}
            guessed={after.verdict.guessed}
            text={objection ? `${figure} · ${objection}` : figure}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <Row>
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {item.qty > 1
              ? t('load.item.howMany', { count: qty, of: item.qty })
              : t('load.item.moveTo')}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('load.item.afterwards', { figure: words.tongueTerm(caravan) })}
          </AppText>
        </View>
        {item.qty > 1 && (
          <>
            <IconButton
              repeatable
              icon={Minus}
              label={t('load.item.fewer')}
              disabled={qty === 1}
              onPress={() => setStaying(item.qty - qty + 1)}
            />
            <IconButton
              repeatable
              icon={Plus}
              label={t('load.item.more')}
              disabled={qty === item.qty}
              onPress={() => setStaying(item.qty - qty - 1)}
            />
          </>
        )}
      </Row>
      <Row wrap style={styles.places}>
        {previews.map(card)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  name: { textAlign: 'center' },
  places: { alignItems: 'stretch', gap: 6 },
  place: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: space.xs,
    borderRadius: radius.chip,
  },
  fullWidth: { flexBasis: '100%' },
});
