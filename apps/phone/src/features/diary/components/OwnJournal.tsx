import { inDiaryOrder, partsByEntry } from '@caravan/rules';
import type { Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import PenLine from 'lucide-react-native/icons/pen-line';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords, useRecord, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { ShownEntry } from './EntryCard';
import { Journal } from './Journal';
import { ShareBadge } from './ShareBadge';
import { useDiaryWords } from '../hooks/useDiaryWords';
import { useEntryDraft } from '../hooks/useEntryDraft';
import { useOwnShares } from '../hooks/useOwnShares';
import { joinOutlines, outlineOfEntry } from '../routeOutline';

function EditEntry({ entry: { id: entryId, date } }: { entry: ShownEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tripId = useRecord('diaryEntry', entryId)?.tripId;
  const [draft] = useEntryDraft(entryId);
  return (
    <Row>
      {draft && <Badge tone="warning" label={t('diary.entry.unsaved')} />}
      <IconButton
        bare
        icon={Pencil}
        label={t('diary.entry.editOf', { date: format.date(date) })}
        onPress={() => tripId && navigation.navigate('DiaryEntry', { tripId, entryId })}
      />
    </Row>
  );
}

interface Props {
  trip: Trip;
  /** How many entries have a rival version from another device. */
  versionCount: number;
  onCompare: () => void;
}

export function OwnJournal({ trip, versionCount, onCompare }: Props) {
  const { t } = useTranslation();
  const words = useDiaryWords();
  const today = useToday();
  const share = useOwnShares().find(({ id }) => id === trip.id);
  const partsOf = partsByEntry(useRecords('routePart'));
  const entries = inDiaryOrder(useChildRecords('diaryEntry', trip.id)).map((entry) => ({
    ...entry,
    outline: outlineOfEntry(partsOf.get(entry.id) ?? [], entry.route),
  }));
  const { km } = joinOutlines(entries.map(({ outline }) => outline));

  return (
    <Journal
      newestFirst
      entries={entries}
      Actions={EditEntry}
      empty={
        <EmptyState
          icon={PenLine}
          title={t('diary.entry.none')}
          message={t('diary.entry.noneHelp')}
        />
      }
      header={
        <>
          <Row wrap spread>
            <AppText tone="muted">{words.summary(trip, entries.length, km, today)}</AppText>
            <ShareBadge share={share} />
          </Row>
          {versionCount > 0 && (
            <Banner
              message={t('diary.versions.banner', { count: versionCount })}
              action={{ label: t('diary.versions.compare'), onPress: onCompare }}
            />
          )}
        </>
      }
    />
  );
}
