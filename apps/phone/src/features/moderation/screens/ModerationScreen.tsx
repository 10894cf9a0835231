import { queueNames, type ModerationCase, type QueueName } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { trustApi } from '@/store/community/trustApi';
import { CaseCard } from '../components/CaseCard';
import { HideSheet } from '../components/HideSheet';

export function ModerationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [queue, setQueue] = useState<QueueName>('open');
  const [hiding, setHiding] = useState<ModerationCase>();
  const cases = trustApi.useModerationQueueInfiniteQuery(queue);

  return (
    <Screen
      title={t('moderation.title')}
      scroll={false}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('moderation.refresh')}
          onPress={() => void cases.refetch()}
        />
      }
    >
      <Button
        compact
        kind="outline"
        icon={ListChecks}
        label={t('pitch.suggestion.title')}
        onPress={() => navigation.navigate('Suggestions')}
      />
      <Choice
        hideLabel
        label={t('moderation.queue')}
        options={queueNames.map((value) => ({
          value,
          label: t(`moderation.queues.${value}.name`),
        }))}
        value={queue}
        onChange={setQueue}
      />
      <PagedList
        key={queue}
        query={cases}
        keyOf={({ targetType, targetId }) => `${targetType}:${targetId}`}
        renderItem={(item) => <CaseCard item={item} onHide={() => setHiding(item)} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`moderation.queues.${queue}.empty`)}
            message={t(`moderation.queues.${queue}.emptyHelp`)}
          />
        }
      />
      {hiding && <HideSheet item={hiding} onClose={() => setHiding(undefined)} />}
    </Screen>
  );
}
