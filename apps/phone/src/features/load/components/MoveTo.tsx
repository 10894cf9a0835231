import { assessLoad, isAboard, previewZones, type LoadAssessment } from '@caravan/rules';
import { zoneCodes, type LoadItem } from '@caravan/schema';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, space } from '@/theme';
import { useLoadWords } from '../hooks/useLoadWords';
import type { Destination, Planner } from '../hooks/usePlanner';
import { StatusText } from './StatusText';

interface Props {
  planner: Planner;
  item: LoadItem;
  onMove: (to: Destination, qty: number) => void;
}

/** Every place that some or all of an item can go, laid out like the plan, with what each gives. */
export function MoveTo({ planner: { caravan, items }, item, onMove }: Props) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const [staying, setStaying] = useState(0);
  const qty = Math.max(1, item.qty - staying);
  // `item` may hold what is still being typed, so the figures are worked out with it.
  const loadWith = (count: number) =>
    assessLoad(
      caravan,
      items.map((other) => (other.id === item.id ? { ...item, qty: count } : other)),
    );
  const previews = previewZones(caravan, loadWith(item.qty), item, qty);
  const takenOut = loadWith(item.qty - qty);

  function place(to: Destination, name: string, after: LoadAssessment, isHere: boolean) {
    const style = [styles.place, 'zone' in to && to.zone === 'Z1' && styles.fullWidth];
    const mass = words.tongue(after);
    const status = t(`load.statuses.${after.status}`);
    const label = t('load.item.gives', { place: name, mass, status });
    return (
      <Card
        key={name}
        selected={isHere}
        style={style}
        {...(!isHere && { 'aria-label': label, onPress: () => onMove(to, qty) })}
      >
        <AppText variant="captionStrong">{name}</AppText>
        {isHere ? (
          <AppText variant="caption" tone="muted">
            {t('load.item.here')}
          </AppText>
        ) : (
          <StatusText status={after.status} text={mass} />
        )}
      </Card>
    );
  }

  return (
    <>
      <Row>
        <AppText variant="heading" role="heading" style={styles.title}>
          {item.qty > 1
            ? t('load.item.howMany', { count: qty, of: item.qty })
            : t('load.item.moveTo')}
        </AppText>
        {item.qty > 1 && (
          <>
            <IconButton
              icon={Minus}
              label={t('load.item.fewer')}
              disabled={qty === 1}
              onPress={() => setStaying(item.qty - qty + 1)}
            />
            <IconButton
              icon={Plus}
              label={t('load.item.more')}
              disabled={qty === item.qty}
              onPress={() => setStaying(item.qty - qty - 1)}
            />
          </>
        )}
      </Row>
      <Row wrap style={styles.places}>
        {zoneCodes.map((zone) =>
          place(
            { zone },
            `${zone} · ${words.zone(caravan, zone)}`,
            previews[zone],
            isAboard(item) && item.zone === zone,
          ),
        )}
        {(['car', 'home'] as const).map((away) =>
          place({ place: away }, t(`load.places.${away}`), takenOut, item.place === away),
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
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
