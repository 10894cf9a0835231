import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocalRecord } from '@/services/storage/localRecords';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';
import { signInAgain } from '@/store/session';
import { retrySync } from '@/store/sync';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { MergeNotes } from './MergeNotes';
import { PhotoUploadStatus } from './photos/PhotoUploadStatus';
import { Row } from './Row';

const refusalsShown = 3;

function nameOf({ data }: LocalRecord): string | undefined {
  const { name, title, text, date } = (data ?? {}) as Partial<Record<string, string>>;
  return (name ?? title ?? (text || date))?.slice(0, 40);
}

/** One quiet line. Being offline is normal here, so it raises no alarm. */
export function SyncLine() {
  const { t } = useTranslation();
  const { failure, waiting, refused, hasTried } = useAppSelector((state) => state.sync);
  const photos = useAppSelector((state) => selectUnsentPhotos(state).length);
  const changes = waiting + refused.length;
  const unsent = changes + photos;
  const cause = failure && (failure.status === 401 ? t('sync.signedOut') : failure.message);
  const words = [
    cause,
    changes > 0 && t('sync.waiting', { count: changes }),
    photos > 0 && t('sync.photosWaiting', { count: photos }),
    unsent === 0 && t(cause ? 'sync.nothingWaiting' : hasTried ? 'sync.upToDate' : 'sync.checking'),
  ];
  return (
    <Row>
      <Icon glyph={failure ? CloudOff : unsent > 0 ? CloudUpload : CloudCheck} tone="muted" />
      <AppText variant="caption" tone="muted" style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

/** Stands in for an account's data until this device has read it once. */
export function NotFetched() {
  const { t } = useTranslation();
  const cause = useAppSelector((state) => state.sync.failure?.message);
  return (
    <EmptyState
      icon={CloudOff}
      title={t('sync.first.failed')}
      message={t('sync.first.failedHelp', { cause: cause?.replace(/\.?$/, '. ') ?? '' })}
      action={{ label: t('common.retry'), onPress: () => void retrySync() }}
    />
  );
}

export function SignInLapsed() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLapsed = useAppSelector((state) => state.sync.failure?.status === 401);
  if (!hasLapsed) return null;
  return (
    <Banner
      tone="warning"
      message={t('sync.lapsed')}
      action={{ label: t('sync.signInAgain'), onPress: () => void dispatch(signInAgain()) }}
    />
  );
}

/** What needs the user: an ended sign-in, merged edits, refused records, and photos on their way. */
export function SyncProblems() {
  const { t } = useTranslation();
  const refused = useAppSelector((state) => state.sync.refused, shallowEqual);
  return (
    <>
      <SignInLapsed />
      <MergeNotes />
      {refused.slice(0, refusalsShown).map((record) => (
        <Banner
          key={record.type + record.id}
          tone="bad"
          message={t('sync.refused', {
            name: nameOf(record) ?? t('sync.unnamed'),
            reason: record.refusal,
          })}
          action={{ label: t('common.retry'), onPress: () => void retrySync() }}
        />
      ))}
      <PhotoUploadStatus />
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
