import { factNames, factsChangeSchema, type FactName } from '@caravan/schema';
import { Fragment, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { useFactAnswers } from '../../hooks/useFactAnswers';
import { Section } from '../detail/Section';
import { changedFields } from './changes';
import { FactField } from './FactField';
import { KnownFact } from './KnownFact';

const formSchema = z.object({ facts: factsChangeSchema });

type Verdicts = Partial<Record<FactName, 'right' | 'wrong'>>;

/** Known facts are confirmed or corrected, and the others filled in. */
export function FactsSheet({ pitch, onClose }: { pitch: KnownPitch; onClose: () => void }) {
  const { t } = useTranslation();
  const { send, busy, failure } = useFactAnswers(pitch.id);
  const [opened] = useState(pitch);
  const [verdicts, setVerdicts] = useState<Verdicts>({});
  const form = useSchemaForm(formSchema, { facts: opened.facts });
  const known = factNames.filter((fact) => opened.facts[fact] !== null);
  const unknown = factNames.filter((fact) => opened.facts[fact] === null);
  const confirmed = known.filter((fact) => verdicts[fact] === 'right');
  const { isDirty, errors } = form.formState;
  const hasAnswers = isDirty || confirmed.length > 0;
  const problem = errors.facts ? t('pitch.editor.checkFields') : failure?.message;

  const save = form.handleSubmit(({ facts }) => {
    const upheld = Object.fromEntries(confirmed.map((fact) => [fact, opened.facts[fact]]));
    return send({ ...changedFields(opened.facts, facts), ...upheld }, onClose);
  });

  return (
    <Sheet
      title={t('pitch.facts.sheetTitle')}
      subtitle={t('pitch.facts.onlyIfSure')}
      dirty={hasAnswers}
      onClose={onClose}
      footer={
        <>
          {problem !== undefined && <Banner tone="bad" message={problem} />}
          <Button
            label={t('pitch.facts.save')}
            disabled={!hasAnswers}
            busy={busy}
            onPress={() => void save()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {known.length > 0 && (
          <Section title={t('pitch.facts.stillRight')}>
            {known.map((fact) =>
              verdicts[fact] === 'wrong' ? (
                <Fragment key={fact}>
                  <FactField fact={fact} open={opened.open} />
                  {!pitch.editableFacts?.includes(fact) && (
                    <AppText variant="caption" tone="muted">
                      {t('pitch.facts.needsSecond')}
                    </AppText>
                  )}
                </Fragment>
              ) : (
                <KnownFact
                  key={fact}
                  fact={fact}
                  pitch={{ ...opened, confirmedAt: pitch.confirmedAt }}
                  isConfirmed={verdicts[fact] === 'right'}
                  onVerdict={(verdict) => setVerdicts({ ...verdicts, [fact]: verdict })}
                />
              ),
            )}
          </Section>
        )}
        {unknown.length > 0 && (
          <Section title={t('pitch.facts.notKnownYet')}>
            {unknown.map((fact) => (
              <FactField key={fact} fact={fact} />
            ))}
          </Section>
        )}
      </FormProvider>
    </Sheet>
  );
}
