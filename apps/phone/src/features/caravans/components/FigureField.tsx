import { findTemplate } from '@caravan/rules';
import type { EstimableFigure } from '@caravan/schema';
import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FormNumber } from '@/components/form/FormFields';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { CaravanForm } from '../hooks/useCaravanForm';

interface Props {
  form: CaravanForm;
  name: EstimableFigure;
  /** A value that follows from something else, and so cannot be typed here. */
  settled?: { valueKg: number; reason: string };
}

/** A figure that says where to find it, and how sure it is until the owner types or confirms it. */
export function FigureField({ form, name, settled }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [estimates = [], templateId = null, region = 'europe'] = useWatch({
    control: form.control,
    name: ['estimates', 'templateId', 'region'],
  });
  const label = t(`caravans.terms.${region}.caravan.${name}.label`);
  const template = findTemplate(templateId);
  const source = template && name !== 'carMaxTongueKg' ? template.provenance[name] : 'estimated';
  const confirm = () =>
    form.setValue(
      'estimates',
      estimates.filter((figure) => figure !== name),
      { shouldDirty: true },
    );

  if (settled) {
    return (
      <View testID={`figure-${name}`}>
        <TextField
          readOnly
          label={label}
          hint={settled.reason}
          value={format.amount(settled.valueKg, 'mass')}
          after={<AppText tone="muted">{format.unit('mass').symbol}</AppText>}
        />
      </View>
    );
  }
  return (
    <View style={styles.field} testID={`figure-${name}`}>
      <FormNumber
        form={form}
        name={name}
        quantity={name.endsWith('Kg') ? 'mass' : 'length'}
        label={label}
        hint={t(`caravans.terms.${region}.caravan.${name}.where`)}
      />
      {estimates.includes(name) && (
        <Row wrap spread>
          <View style={styles.source}>
            <Badge
              tone={source === 'published' ? 'accent' : 'warning'}
              label={t(`caravans.source.${source}`)}
            />
          </View>
          {/* Nothing states the empty tongue load, so there is nothing to confirm it against. */}
          {name !== 'emptyTongueKg' && (
            <Button
              compact
              kind="quiet"
              icon={Check}
              label={t('caravans.confirm')}
              aria-label={t('caravans.confirmFigure', { figure: label })}
              onPress={confirm}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs }, source: { flexShrink: 1 } });
