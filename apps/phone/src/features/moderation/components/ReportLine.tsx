import type { ModerationCase } from '@caravan/schema';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { useFormat } from '@/hooks/useFormat';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { trustApi } from '@/store/community/trustApi';
import { showNotice } from '@/store/noticeSlice';

function DismissReporter({ reportId, total }: { reportId: string; total: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [send] = trustApi.useDismissReporterMutation();
  const { busy, failure, run } = useRequest();

  async function dismiss() {
    const agreed = await confirm({
      title: t('moderation.dismiss.question', { total }),
      message: t('moderation.dismiss.effect'),
      action: t('moderation.dismiss.action'),
    });
    if (!agreed) return;
    await run(async () => {
      dispatch(showNotice(t('moderation.dismiss.done', await send({ reportId }).unwrap())));
    });
  }

  return (
    <>
      {failure && <Banner tone="bad" message={failure.message} />}
      <Button
        compact
        kind="quiet"
        label={t('moderation.dismiss.offer', { total })}
        busy={busy}
        onPress={() => void dismiss()}
      />
    </>
  );
}

export function ReportLine(report: ModerationCase['reports'][number]) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, category, reason, status, createdAt, openByReporter } = report;
  const name = t(`moderation.categories.${category}`);
  const closed = status === 'closed' && t('moderation.closedReport');
  return (
    <View>
      <AppText variant="captionStrong" tone={closed ? 'muted' : 'text'}>
        {[name, format.date(createdAt), closed].filter(Boolean).join(' · ')}
      </AppText>
      {reason !== name && (
        <AppText variant="caption" tone="muted">
          {reason}
        </AppText>
      )}
      {!closed && openByReporter > 1 && <DismissReporter reportId={id} total={openByReporter} />}
    </View>
  );
}
