import { isSunUp, sunPosition, wholeBearing } from '@caravan/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useNow } from '../hooks/useNow';
import type { SunPlan } from '../hooks/useSunPlan';
import { utcOffsetLabel } from './utcOffsetLabel';

const CELL_WIDTH = 102;

export function SunFigures({ plan: { day, events } }: { plan: SunPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const sun = sunPosition(day.position, useNow());
  const clock = (minute: number | null) =>
    minute === null ? t('sun.never') : format.clock(minute);
  const figures = {
    sunrise: clock(events.sunriseMinute),
    noon: clock(events.noonMinute),
    sunset: clock(events.sunsetMinute),
    azimuthNow: `${wholeBearing(sun.azimuthDeg)}°`,
    elevationNow: `${format.number(sun.elevationDeg)}°`,
    timeZone: utcOffsetLabel(day.utcOffsetMinutes),
  };
  return (
    <Card>
      <Row wrap style={styles.grid}>
        {(Object.keys(figures) as (keyof typeof figures)[]).map((name) => (
          <View key={name} style={[styles.cell, { flexBasis: CELL_WIDTH * fontScale }]}>
            <Figure
              testID={name}
              label={t(`sun.figures.${name}`)}
              value={figures[name]}
              note={name === 'elevationNow' && !isSunUp(sun) ? t('sun.isDown') : undefined}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
});
