import type { DishAim } from '@caravan/rules';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export function DishAngles({ aim, name }: { aim: DishAim; name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const degrees = (deg: number) => `${format.fixed(deg, 1)}°`;
  const skew = Math.abs(aim.skewDeg);
  const way = skew < 0.5 ? 'straight' : aim.skewDeg > 0 ? 'clockwise' : 'anticlockwise';
  return (
    <Card>
      <Row wrap spread>
        <Figure testID="azimuth" label={t('dial.azimuth')} value={degrees(aim.azimuthDeg)} />
        <Figure testID="elevation" label={t('dial.elevation')} value={degrees(aim.elevationDeg)} />
        <Figure testID="skew" label={t('satellite.skew')} value={degrees(skew)} />
      </Row>
      <AppText>{t(`satellite.${way}`, { deg: format.number(skew) })}</AppText>
      <AppText variant="caption" tone="muted">
        {t('satellite.fineTune')}
        {name === 'Astra' && ` ${t('satellite.astraTilt')}`}
      </AppText>
    </Card>
  );
}
