import { driverKg, occupantsOf, usualOccupantKg } from '@caravan/rules';
import { loadPlanSchema, mostOccupants, occupantKinds } from '@caravan/schema';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormNumber } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import type { Planner } from '../../hooks/usePlanner';

const schema = loadPlanSchema.pick({ occupants: true });

/** Who rides in the car for this plan. */
export function OccupantsSheet({ planner, onClose }: { planner: Planner; onClose: () => void }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const form = useSchemaForm(schema, { occupants: [...occupantsOf(planner.plan.occupants)] });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'occupants' });
  const driver = fields.findIndex(({ kind }) => kind === 'adult');
  const save = form.handleSubmit((values) => {
    planner.changePlan(values);
    onClose();
  });

  return (
    <Sheet
      title={t('outfit.crew.occupants')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <AppText variant="caption" tone="muted">
        {planner.caravan.car?.includesDriver
          ? t('outfit.crew.driverCounted', { mass: words.mass(driverKg, 0) })
          : t('outfit.crew.driverAdded')}
      </AppText>
      {fields.map(({ id, kind }, index) => {
        const number = fields.slice(0, index + 1).filter((other) => other.kind === kind).length;
        const numbered = t('outfit.crew.numbered', {
          kind: t(`outfit.crew.kinds.${kind}`),
          number,
        });
        const name = index === driver ? t('outfit.crew.driver') : numbered;
        return (
          <Row key={id} style={styles.occupant}>
            <View style={styles.fill}>
              <FormNumber
                form={form}
                name={`occupants.${index}.massKg`}
                label={name}
                quantity="mass"
              />
            </View>
            {index !== driver && (
              <IconButton
                icon={X}
                label={t('outfit.crew.remove', { name })}
                onPress={() => remove(index)}
                style={styles.remove}
              />
            )}
          </Row>
        );
      })}
      <Row wrap>
        {occupantKinds.map((kind) => (
          <Chip
            key={kind}
            repeatable
            label={t(`outfit.crew.add.${kind}`)}
            disabled={fields.length >= mostOccupants}
            onPress={() => append({ kind, massKg: usualOccupantKg[kind] }, { shouldFocus: false })}
            style={styles.add}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  occupant: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  remove: { marginBottom: 6 },
  add: { flexGrow: 1 },
});
