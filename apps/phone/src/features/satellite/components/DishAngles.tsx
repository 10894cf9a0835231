import { tenthsBearing, type DishAim } from '@caravan/rules';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export function DishAngles({ aim }: { aim: DishAim }) {
  const { t } = useTranslation();
  const format = useFormat();
  const degrees = (deg: number) => `${format.fixed(deg, 1)}°`;
  const skew = Math.abs(aim.skewDeg);
  return (
    <Row wrap spread>
      <Figure
        testID="azimuth"
        label={t('dial.azimuth')}
        value={degrees(tenthsBearing(aim.azimuthDeg))}
      />
      <Figure testID="elevation" label={t('dial.elevation')} value={degrees(aim.elevationDeg)} />
      <Figure testID="skew" label={t('satellite.skew')} value={degrees(skew)} />
    </Row>
  );
}

export function DishNotes({ skewDeg, isAstra }: { skewDeg: number; isAstra: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const skew = Math.abs(skewDeg);
  const way = skew < 0.5 ? 'straight' : skewDeg > 0 ? 'clockwise' : 'anticlockwise';
  return (
    <Card>
      <AppText>{t(`satellite.${way}`, { deg: format.number(skew) })}</AppText>
      <AppText variant="caption" tone="muted">
        {t('satellite.offsetDish')}
        {isAstra && ` ${t('satellite.astraTilt')}`}
      </AppText>
    </Card>
  );
}
