import { inDiaryOrder, partsByEntry } from '@caravan/rules';
import type { Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../hooks/screenProps';
import { useFormat } from '../../../hooks/useFormat';
import { useChildRecords, useRecord, useRecords } from '../../../hooks/useRecords';
import { DeletedTrip } from '../components/DeletedTrip';
import type { ShownEntry } from '../components/EntryCard';
import { Journal } from '../components/Journal';
import { ShareBadge } from '../components/ShareBadge';
import { TripSheet } from '../components/TripSheet';
import { VersionsSheet } from '../components/VersionsSheet';
import { WriteButton } from '../components/WriteButton';
import { useDiaryWords } from '../hooks/useDiaryWords';
import { useEntryDraft } from '../hooks/useEntryDraft';
import { useOwnShares } from '../hooks/useOwnShares';
import { outlineOfEntry } from '../routeOutline';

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

function OwnTrip({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const words = useDiaryWords();
  const navigation = useNavigation();
  const stored = useChildRecords('diaryEntry', trip.id);
  const parts = useRecords('routePart');
  const versions = useChildRecords('diaryEntryVersion', trip.id);
  const share = useOwnShares().find(({ id }) => id === trip.id);
  const [sheet, setSheet] = useState<'trip' | 'versions'>();
  const close = () => setSheet(undefined);
  const entries = useMemo(() => {
    const partsOf = partsByEntry(parts);
    return inDiaryOrder(stored).map((entry) => ({
      ...entry,
      outline: outlineOfEntry(partsOf.get(entry.id) ?? [], entry.route),
    }));
  }, [stored, parts]);

  return (
    <Screen
      wide
      scroll={false}
      title={trip.title}
      actions={
        <>
          <IconButton icon={Pencil} label={t('diary.trip.edit')} onPress={() => setSheet('trip')} />
          <IconButton
            icon={Share2}
            label={t('diary.share.title')}
            onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
          />
        </>
      }
      footer={<WriteButton tripId={trip.id} />}
    >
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
              <AppText tone="muted">{`${words.dates(trip)} · ${words.entries(entries.length)}`}</AppText>
              <ShareBadge share={share} />
            </Row>
            {versions.length > 0 && (
              <Banner
                message={t('diary.versions.banner', { count: versions.length })}
                action={{ label: t('diary.versions.compare'), onPress: () => setSheet('versions') }}
              />
            )}
          </>
        }
      />
      {sheet === 'trip' && <TripSheet trip={trip} onClose={close} />}
      {sheet === 'versions' && <VersionsSheet versions={versions} onClose={close} />}
    </Screen>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const trip = useRecord('trip', route.params.tripId);
  return trip ? <OwnTrip trip={trip} /> : <DeletedTrip />;
}
