import { starterKitItems, starterKits, sumMass, type StarterKit } from '@caravan/rules';
import { loadPlanSchema } from '@caravan/schema';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useLoadWords } from '@/hooks/useLoadWords';
import { StraysOffer } from '../StraysOffer';
import type { SheetProps } from './openSheet';

const nameSchema = loadPlanSchema.pick({ name: true });

/** Names a new plan, which may start from a kit, or renames the open one. */
export function PlanNameSheet({ planner, show, isNew }: SheetProps & { isNew: boolean }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useSchemaForm(nameSchema, { name: isNew ? '' : planner.plan.name });
  const [kit, setKit] = useState<StarterKit>();
  const submit = () =>
    void form.handleSubmit(({ name }) => {
      if (isNew)
        planner.createPlan({ name }, kit ? starterKitItems(kit, language, planner.caravan) : []);
      else planner.changePlan({ name });
      show();
    })();

  return (
    <Sheet
      title={t(`load.plans.${isNew ? 'create' : 'rename'}`)}
      dirty={form.formState.isDirty}
      onClose={() => show()}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormText
        form={form}
        name="name"
        label={t('load.plans.name')}
        maxLength={60}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {isNew && (
        <Choice
          label={t('load.plans.start')}
          hint={t('load.plans.kitHint')}
          value={kit}
          onChange={setKit}
          options={[
            { value: undefined, label: t('load.plans.nothing') },
            ...starterKits.map((value) => ({ value, label: value.name[language] })),
          ]}
        />
      )}
      {isNew && <StraysOffer planner={planner} />}
    </Sheet>
  );
}

/** Fills the open plan from a starter kit. */
export function KitsSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLoadWords();
  return (
    <Sheet title={t('load.advice.kits')} subtitle={t('load.plans.kitHint')} onClose={() => show()}>
      {starterKits.map((kit) => {
        const items = starterKitItems(kit, language, planner.caravan);
        return (
          <Card
            key={kit.id}
            onPress={() => {
              planner.addItems(items);
              show();
            }}
          >
            <AppText variant="heading">{kit.name[language]}</AppText>
            <AppText variant="caption" tone="muted">
              {`${t('load.items', { count: items.length })} · ${words.mass(sumMass(items), 0)}`}
            </AppText>
          </Card>
        );
      })}
    </Sheet>
  );
}
