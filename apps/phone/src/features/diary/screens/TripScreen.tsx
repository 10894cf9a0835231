import type { Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useChildRecords, useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { DeletedTrip } from '../components/DeletedTrip';
import { OwnJournal } from '../components/OwnJournal';
import { TripSheet } from '../components/TripSheet';
import { VersionsSheet } from '../components/VersionsSheet';
import { WriteButton } from '../components/WriteButton';

function OwnTrip({ trip, onEdit }: { trip: Trip; onEdit: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const versions = useChildRecords('diaryEntryVersion', trip.id);
  const [isComparing, setComparing] = useState(false);

  return (
    <Screen
      wide
      scroll={false}
      title={trip.title}
      actions={
        <>
          <IconButton icon={Pencil} label={t('diary.trip.edit')} onPress={onEdit} />
          <IconButton
            icon={Share2}
            label={t('diary.share.title')}
            onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
          />
        </>
      }
      footer={<WriteButton tripId={trip.id} />}
    >
      <OwnJournal trip={trip} versionCount={versions.length} onCompare={() => setComparing(true)} />
      {isComparing && <VersionsSheet versions={versions} onClose={() => setComparing(false)} />}
    </Screen>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const trip = useRecord('trip', route.params.tripId);
  // The form outlives a deletion on another device.
  const [edited, setEdited] = useState<Trip>();
  return (
    <>
      {trip ? <OwnTrip trip={trip} onEdit={() => setEdited(trip)} /> : <DeletedTrip />}
      {edited && <TripSheet trip={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
