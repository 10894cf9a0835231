import { decisionSchema, type ModerationCase } from '@caravan/schema';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { useDecision } from '../hooks/useDecision';

export function HideSheet({ item, onClose }: { item: ModerationCase; onClose: () => void }) {
  const { t } = useTranslation();
  const [note, setNote] = useState('');
  const { busy, failure, decide } = useDecision(item, onClose);
  return (
    <Sheet
      title={t('moderation.hideTitle')}
      subtitle={`${t(`moderation.targets.${item.targetType}`)} · ${item.content.title}`}
      dirty={note.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="bad" message={failure.message} />}
          <Button
            label={t('moderation.hideNow')}
            busy={busy}
            onPress={() => decide('hide', note)}
          />
        </>
      }
    >
      <TextField
        multiline
        label={t('moderation.noteLabel')}
        hint={t('moderation.noteHint')}
        maxLength={decisionSchema.shape.note.unwrap().maxLength ?? undefined}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
