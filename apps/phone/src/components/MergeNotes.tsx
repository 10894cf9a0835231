import { dateField, type MergeNote } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { sync } from '@/i18n/en/sync';
import { deleteRecord } from '@/store/records';
import { Banner } from './Banner';
import { WeighingQuestion } from './WeighingQuestion';

interface Props {
  about?: 'diary' | 'load';
}

const isKeyOf = <Words extends object>(words: Words, key: PropertyKey): key is keyof Words =>
  key in words;

/** What merging two devices' edits has to ask, and what it had to decide, one note at a time. */
export function MergeNotes({ about }: Props) {
  return (
    <>
      {about !== 'diary' && <WeighingQuestion />}
      <FirstNote about={about} />
    </>
  );
}

function FirstNote({ about }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const note = useRecords('mergeNote').find(
    ({ reason }) => !about || (reason === 'rescued') === (about === 'diary'),
  );
  if (!note) return null;

  const wordsOf = ({ reason, name, field = '', kept = 0, dropped = 0 }: MergeNote) => {
    if (reason === 'removed') {
      const isDated = dateField.safeParse(name).success;
      const kind = isKeyOf(sync.merged.removed, field) ? field : 'fitting';
      return t(`sync.merged.removed.${kind}`, { name: isDated ? format.date(name) : name });
    }
    const figure = (value: number) =>
      field.endsWith('Kg') ? format.quantity(value, 'mass') : format.number(value);
    return t(`sync.merged.${reason}`, {
      name,
      figure: t(`sync.figures.${isKeyOf(sync.figures, field) ? field : 'other'}`),
      kept: figure(kept),
      dropped: figure(dropped),
    });
  };
  const isRescue = note.reason === 'rescued';
  const onPress = () => {
    deleteRecord('mergeNote', note.id);
    if (isRescue) navigation.navigate('Trip', { tripId: note.recordId });
  };
  return (
    <Banner
      tone="warning"
      message={wordsOf(note)}
      action={{ label: t(isRescue ? 'sync.merged.openTrip' : 'sync.merged.understood'), onPress }}
    />
  );
}
