import { reportInputSchema, type ReportCategory, type TargetType } from '@caravan/schema';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { trustApi } from '@/store/community/trustApi';
import { showNotice } from '@/store/noticeSlice';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { TextField } from '../form/TextField';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheet/Sheet';

const categoriesFor: Record<TargetType, ReportCategory[]> = {
  pitch: ['closed', 'wrong', 'privacy', 'spam', 'offensive', 'other'],
  review: ['offensive', 'spam', 'wrong', 'privacy', 'other'],
  trip: ['offensive', 'spam', 'privacy', 'other'],
};

interface Author {
  id: string;
  name: string;
}

export interface ReportSheetProps {
  target: { targetType: TargetType; targetId: string };
  /** Offers to block them as well. */
  author?: Author;
  onClose: () => void;
}

export function ReportSheet({ target, author, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [report] = trustApi.useReportMutation();
  const [setBlocked] = trustApi.useSetBlockedMutation();
  const { busy, failure, run } = useRequest();
  const [category, setCategory] = useState<ReportCategory>();
  const [details, setDetails] = useState('');
  const [isChecked, setChecked] = useState(false);
  const needsDetails = category === 'other' && details.trim() === '';

  const finish = (notice: string) => {
    dispatch(showNotice(notice));
    onClose();
  };

  function send() {
    setChecked(true);
    if (!category || needsDetails) return;
    const reason = details.trim() || t(`moderation.categories.${category}`);
    void run(async () => {
      await report({ ...target, category, reason }).unwrap();
      finish(t('moderation.report.sent'));
    });
  }

  async function block({ id, name }: Author) {
    const agreed = await confirm({
      title: t('moderation.block.question', { name }),
      message: t('moderation.block.effect'),
      action: t('moderation.block.action'),
    });
    if (!agreed) return;
    await run(async () => {
      await setBlocked({ userId: id, blocked: true }).unwrap();
      finish(t('moderation.block.done', { name }));
    });
  }

  return (
    <Sheet
      title={t(`moderation.report.title.${target.targetType}`)}
      subtitle={t('moderation.report.anonymous')}
      dirty={details.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          {isChecked && !category && <Banner tone="bad" message={t('moderation.report.choose')} />}
          {failure && <Banner tone="bad" message={failure.message} />}
          <Button label={t('moderation.report.send')} busy={busy} onPress={send} />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('moderation.report.reason')}>
        {categoriesFor[target.targetType].map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === category}
            icon={option === category ? CircleDot : Circle}
            iconTone={option === category ? 'accent' : 'muted'}
            title={t(`moderation.categories.${option}`)}
            onPress={() => setCategory(option)}
          />
        ))}
      </View>
      {category && (
        <TextField
          multiline
          label={t('moderation.report.details')}
          maxLength={reportInputSchema.shape.reason.maxLength ?? undefined}
          value={details}
          onChangeText={setDetails}
          error={isChecked && needsDetails ? t('moderation.report.needsDetails') : undefined}
        />
      )}
      {author && (
        <Button
          compact
          kind="outline"
          icon={UserX}
          label={t('moderation.block.offer', { name: author.name })}
          onPress={() => void block(author)}
        />
      )}
    </Sheet>
  );
}
