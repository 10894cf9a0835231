import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { discardVersion, restoreVersion, type EntryData, type EntryVersion } from '../entryEdits';
import { useDiaryWords } from '../hooks/useDiaryWords';

function Content({ label, entry }: { label: string; entry: EntryData }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useDiaryWords();
  const positions =
    entry.route?.length && t('diary.route.points', words.counted(entry.route.length));
  return (
    <>
      <View>
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText variant="strong">
          {[format.date(entry.date), entry.pitch?.name, positions].filter(Boolean).join(' · ')}
        </AppText>
        <AppText>{entry.text}</AppText>
      </View>
      <PhotoGallery photoKeys={entry.photoKeys} />
    </>
  );
}

function VersionCard({ version, onDone }: { version: EntryVersion; onDone: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const current = useRecord('diaryEntry', version.entryId);
  const isOfEntry = ({ entryId }: { entryId: string }) => entryId === version.entryId;
  const route = {
    parts: useRecords('keptRoutePart').filter(isOfEntry),
    isLastVersion: useRecords('diaryEntryVersion').filter(isOfEntry).length === 1,
  };

  function restore() {
    restoreVersion(version, current, route);
    dispatch(showNotice(t(current ? 'diary.versions.swapped' : 'diary.versions.restored')));
    onDone();
  }

  async function discard() {
    const agreed = await confirm({
      title: t('diary.versions.discardTitle'),
      message: t('diary.versions.discardMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    onDone();
    discardVersion(version, route);
  }

  return (
    <Card>
      {current ? (
        <Content label={t('diary.versions.current')} entry={current} />
      ) : (
        <AppText tone="muted">{t('diary.versions.deleted')}</AppText>
      )}
      <Content
        label={t('diary.versions.other', { date: format.date(version.writtenAt) })}
        entry={version}
      />
      <Row wrap>
        <Button compact label={t('diary.versions.restore')} onPress={restore} />
        <Button
          compact
          kind="outline"
          label={t('diary.versions.discard')}
          onPress={() => void discard()}
        />
      </Row>
    </Card>
  );
}

export function VersionsSheet({
  versions,
  onClose,
}: {
  versions: EntryVersion[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('diary.versions.title')} onClose={onClose}>
      {versions.map((version) => (
        <VersionCard key={version.id} version={version} onDone={onClose} />
      ))}
    </Sheet>
  );
}
