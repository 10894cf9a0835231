import { isSunUp, sunPosition, USEFUL_SHADE_MM, wholeBearing } from '@caravan/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useNow } from '@/components/dial/useNow';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { SunPlan } from '../sunPlan';
import { utcOffsetLabel } from './utcOffsetLabel';

const CELL_WIDTH = 102;

export function SunFigures({ plan: { stay, events, question } }: { plan: SunPlan }) {
  const { day } = stay;
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const sun = sunPosition(day.position, now);
  const clock = (minute: number | null) =>
    minute === null ? t('sun.never') : format.clock(minute);
  const inSun = stay.steps.filter(({ hidden }) => !hidden);
  // Steps begin a little before sunrise, and end a little after sunset.
  const inDay = (minute: number | undefined) =>
    minute === undefined
      ? null
      : Math.min(events.sunsetMinute ?? minute, Math.max(events.sunriseMinute ?? minute, minute));
  const figures = {
    sunrise: clock(events.sunriseMinute),
    noon: clock(events.noonMinute),
    sunset: clock(events.sunsetMinute),
    ...(question.skyline.length > 0 && {
      firstSun: clock(inDay(inSun[0]?.fromMinute)),
      lastSun: clock(inDay(inSun.at(-1)?.toMinute)),
    }),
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
              value={figures[name] ?? ''}
              note={name === 'elevationNow' && !isSunUp(sun) ? t('sun.isDown') : undefined}
            />
          </View>
        ))}
      </Row>
      <AppText variant="caption" tone="muted">
        {t(`sun.estimate.${question.mode}`, { reach: format.quantity(USEFUL_SHADE_MM, 'span') })}
        {question.from !== question.to &&
          ` ${t('sun.estimate.stay', { date: format.date(day.date, 'dayAndMonth') })}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexShrink: 1, minWidth: '30%' },
});
