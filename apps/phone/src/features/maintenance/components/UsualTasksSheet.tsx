import { usualTasksFormSchema, type Caravan } from '@caravan/schema';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { FormDate, FormNumber } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords, liveData } from '@/store/records';
import { askForReminders } from '../hooks/useReminderPermission';
import { useUsualTasks } from '../hooks/useUsualTasks';

export function UsualTasksSheet({ caravan, onClose }: { caravan: Caravan; onClose: () => void }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [offered] = useState(useUsualTasks(caravan));
  const form = useSchemaForm(usualTasksFormSchema(useToday()), {
    tasks: offered.map((task) => ({ ...task, isChosen: true })),
  });
  const rows = useWatch({ control: form.control, name: 'tasks' });
  const count = rows.filter(({ isChosen }) => isChosen).length;

  const save = form.handleSubmit(({ tasks }) => {
    changeRecords(
      tasks
        .filter(({ id, isChosen }) => isChosen && !liveData('maintenanceTask', id))
        .map(({ id, name, intervalMonths, lastDoneAt }) => ({
          type: 'maintenanceTask',
          id,
          data: { caravanId: caravan.id, name, intervalMonths, lastDoneAt },
        })),
    );
    void askForReminders();
    onClose();
  });

  return (
    <Sheet
      title={t('maintenance.usual.title')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('maintenance.usual.add', { count })}
          disabled={count === 0}
          onPress={() => void save()}
        />
      }
    >
      <AppText tone="muted">{t('maintenance.usual.explanation')}</AppText>
      {offered.map((task, index) => (
        <View key={task.id} role="group" aria-label={task.name}>
          <CheckRow
            title={task.name}
            checked={rows[index]?.isChosen === true}
            // With the suggestion put back, a mistake in a hidden field cannot block saving.
            onChange={(isChosen) => form.setValue(`tasks.${index}`, { ...task, isChosen })}
          />
          {rows[index]?.isChosen && (
            <Row wrap style={styles.fields}>
              <FormNumber
                form={form}
                name={`tasks.${index}.intervalMonths`}
                label={t('maintenance.task.intervalMonths')}
                style={{ flexGrow: 1, flexBasis: 130 * fontScale }}
              />
              <FormDate
                form={form}
                name={`tasks.${index}.lastDoneAt`}
                clearable
                label={t('maintenance.task.lastDoneAt')}
                style={{ flexGrow: 2, flexShrink: 1, flexBasis: 200 * fontScale }}
              />
            </Row>
          )}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
