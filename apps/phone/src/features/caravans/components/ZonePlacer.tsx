import { hasOwnZones, placesOf, resetZones, type ZoneBasis, zoneName } from '@caravan/rules';
import type { Zone } from '@caravan/schema';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Choice } from '@/components/Choice';
import { FloorPlan } from '@/components/floor-plan/FloorPlan';
import { planFrame, type Point, toScreen } from '@/components/floor-plan/planFrame';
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

const planHeight = 460;

// Towards zero, so that a pin dropped on a wall stays inside it.
const snapped = (mm: number) => Math.trunc(mm / 10) * 10 + 0;
const orZero = (mm: number) => (Number.isFinite(mm) ? mm : 0);

export function ZonePlacer({ form, basis, onChange }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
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
  const { body, coupling } = frame;
  const bounds = { ...body, y: coupling.y, height: body.y + body.height - coupling.y };
  const changeZone = (changed: number, fields: Partial<Zone>) =>
    onChange(zones.map((zone, index) => (index === changed ? { ...zone, ...fields } : zone)));
  const drop = (moved: number, by: Point) => {
    const { xMm = 0, yMm = 0 } = points[moved] ?? {};
    changeZone(moved, {
      xMm: snapped(Math.min(xMm - by.y / frame.pxPerMmAlong, basis.axleToCouplingMm)),
      yMm: snapped(yMm - by.x / frame.pxPerMmAcross),
    });
  };
  const unnamed = points.map((zone) => ({ ...zone, label: '' }));
  const place = placesOf({ ...basis, doorSide, zones: unnamed })[chosen];
  const code = place?.code ?? 'Z1';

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
                bounds={bounds}
                isSelected={index === chosen}
                onSelect={() => setChosen(index)}
                onDrop={(by) => drop(index, by)}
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
          placeholder={place && zoneName(place, language)}
          maxLength={40}
        />
        <Choice
          label={t('caravans.zones.access', { code })}
          hint={t('caravans.zones.accessHint')}
          options={[
            { value: false, label: t('caravans.zones.inside') },
            { value: true, label: t('caravans.zones.outside') },
          ]}
          value={place?.outside}
          onChange={(outside) => changeZone(chosen, { outside })}
        />
        <FormNumber
          form={form}
          name={`zones.${chosen}.limitKg`}
          quantity="mass"
          label={t('caravans.zones.limit', { code })}
          hint={t('caravans.zones.limitHint')}
        />
      </View>
      {hasOwnZones({ ...basis, zones }) && (
        <Button
          compact
          kind="outline"
          label={t('caravans.zones.reset')}
          onPress={() => onChange(resetZones(basis, zones))}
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
