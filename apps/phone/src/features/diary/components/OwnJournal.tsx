import type { Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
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
import { Journal } from './Journal';
import { ShareBadge } from './ShareBadge';
import { useDiaryWords } from '../hooks/useDiaryWords';
import { useHasDraft } from '../hooks/useEntryDraft';
import { useOwnShares } from '../hooks/useOwnShares';
import { ownJourney, type ShownEntry } from '../journey';

function EditEntry({ entry: { id: entryId, date } }: { entry: ShownEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tripId = useRecord('diaryEntry', entryId)?.tripId;
  const hasDraft = useHasDraft(entryId);
  return (
    <>
      {hasDraft && (
        <Row>
          <Badge tone="warning" label={t('diary.entry.unsaved')} />
        </Row>
      )}
      <IconButton
        bare
        icon={Pencil}
        label={t('diary.entry.editOf', { date: format.date(date) })}
        onPress={() => tripId && navigation.navigate('DiaryEntry', { tripId, entryId })}
      />
    </>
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
  const shares = useOwnShares();
  const parts = useRecords('routePart');
  const stored = useChildRecords('diaryEntry', trip.id);
  const journey = ownJourney(stored, parts);

  return (
    <Journal
      journey={journey}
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
          <View>
            <Row wrap spread>
              <AppText tone="muted">{words.dates(trip)}</AppText>
              <ShareBadge share={shares.find(({ id }) => id === trip.id)} />
            </Row>
            <AppText variant="strong">
              {words.figures(trip, stored.length, journey.km, today)}
            </AppText>
          </View>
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
