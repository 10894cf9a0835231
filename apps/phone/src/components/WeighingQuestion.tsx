import { fittingKg, newestFirst, unseenChanges, withAnswer } from '@caravan/rules';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords, editOf } from '@/store/records';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './sheet/Sheet';

/** Asks which came first, where one device changed a fitting while another weighed. */
export function WeighingQuestion() {
  const { t } = useTranslation();
  const format = useFormat();
  const weighings = useRecords('weighing');
  const fittings = useRecords('fitting');
  const [opened, setOpened] = useState<string>();
  const [question] = newestFirst(weighings).flatMap((weighing) => {
    const own = fittings.filter(({ caravanId }) => caravanId === weighing.caravanId);
    return unseenChanges(weighing, own).map((change) => ({ weighing, change }));
  });
  if (!question) return null;

  const { weighing, change } = question;
  const { name, fitting } = change;
  const key = weighing.id + change.id;
  const date = format.date(weighing.date);
  const close = () => setOpened(undefined);
  const answer = (cameFirst: boolean) => {
    changeRecords([editOf('weighing', weighing, withAnswer(weighing, change, cameFirst))]);
    close();
  };
  return (
    <>
      <Banner
        tone="warning"
        message={t('sync.weighed.message', { name })}
        action={{ label: t('sync.weighed.action'), onPress: () => setOpened(key) }}
      />
      {opened === key && (
        <Sheet title={name} onClose={close}>
          <AppText>
            {fitting
              ? t('sync.weighed.changed', {
                  date,
                  mass: format.quantity(fittingKg(fitting, fitting.usual), 'mass'),
                })
              : t('sync.weighed.removed', { date })}
          </AppText>
          <Button kind="outline" label={t('sync.weighed.before')} onPress={() => answer(true)} />
          <Button kind="outline" label={t('sync.weighed.after')} onPress={() => answer(false)} />
        </Sheet>
      )}
    </>
  );
}
