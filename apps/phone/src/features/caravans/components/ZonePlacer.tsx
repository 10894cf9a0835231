import { hasOwnZones, standardZones, type ZoneBasis, zoneName } from '@caravan/rules';
import type { Zone } from '@caravan/schema';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FloorPlan } from '@/components/floor-plan/FloorPlan';
import { planFrame, type Point, toFloor, toScreen } from '@/components/floor-plan/planFrame';
import { FormNumber, FormText } from '@/components/form/FormFields';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { ZonePin } from './ZonePin';

interface Props {
  form: CaravanForm;
  basis: ZoneBasis;
  onChange: (zones: Zone[]) => void;
}

// Towards zero, so that a pin dropped on a wall stays inside it.
const snapped = (mm: number) => Math.trunc(mm / 10) * 10 + 0;
const orZero = (mm: number) => (Number.isFinite(mm) ? mm : 0);

export function ZonePlacer({ form, basis, onChange }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const planHeight = useWindowDimensions().height * 0.6;
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(0);
  const [zones, doorSide = 'right', axles = 1] = useWatch({
    control: form.control,
    name: ['zones', 'doorSide', 'axles'],
  });
  const { errors } = useFormState({ control: form.control, name: 'zones' });
  const faulty = zones.findIndex((_zone, index) => errors.zones?.[index]);
  if (faulty >= 0 && !errors.zones?.[chosen]) setChosen(faulty);

  const points = zones.map((zone) => ({ ...zone, xMm: orZero(zone.xMm), yMm: orZero(zone.yMm) }));
  const frame = planFrame({ ...basis, zones: points }, { width, height: planHeight });
  const drop = (moved: number, { x, y }: Point) => {
    const { xMm, yMm } = toFloor(frame, x, y);
    const point = { xMm: snapped(xMm), yMm: snapped(yMm) };
    onChange(zones.map((zone, index) => (index === moved ? { ...zone, ...point } : zone)));
  };
  const code = zones[chosen]?.code ?? 'Z1';

  return (
    <>
      <AppText variant="caption" tone="muted">
        {t('caravans.zones.help')}
      </AppText>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <FloorPlan caravan={{ ...basis, doorSide, axles }} frame={frame}>
            {points.map((zone, index) => (
              <ZonePin
                key={zone.code}
                code={zone.code}
                at={toScreen(frame, zone.xMm, zone.yMm)}
                bounds={frame.body}
                isSelected={index === chosen}
                onSelect={() => setChosen(index)}
                onDrop={(at) => drop(index, at)}
              />
            ))}
          </FloorPlan>
        )}
      </View>
      <Row wrap role="radiogroup" aria-label={t('caravans.zones.zone')} style={styles.chips}>
        {zones.map((zone, index) => (
          <Chip
            key={zone.code}
            role="radio"
            label={zone.code}
            selected={index === chosen}
            onPress={() => setChosen(index)}
            style={styles.chip}
          />
        ))}
      </Row>
      <View key={code} style={styles.fields}>
        <FormNumber
          form={form}
          name={`zones.${chosen}.xMm`}
          quantity="length"
          label={t('caravans.zones.ahead', { code })}
          hint={t('caravans.zones.aheadHint')}
        />
        <FormNumber
          form={form}
          name={`zones.${chosen}.yMm`}
          quantity="length"
          label={t('caravans.zones.left', { code })}
          hint={t('caravans.zones.leftHint')}
        />
        <FormText
          form={form}
          name={`zones.${chosen}.label`}
          label={t('caravans.zones.name', { code })}
          placeholder={zoneName({ code }, language)}
          maxLength={40}
        />
      </View>
      {hasOwnZones({ ...basis, zones }) && (
        <Button
          compact
          kind="outline"
          label={t('caravans.zones.reset')}
          onPress={() => onChange(standardZones(basis))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 2, justifyContent: 'center' },
  chip: { paddingHorizontal: space.xs },
  fields: { gap: space.md },
});
