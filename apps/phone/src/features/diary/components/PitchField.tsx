import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Labelled } from '@/components/form/Labelled';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/hooks/useTranslation';
import type { EntryEditor } from '../hooks/useEntryEditor';
import type { PitchChoice } from '../hooks/usePitchChoices';
import { PitchSheet } from './PitchSheet';

export function PitchField({ form }: Pick<EntryEditor, 'form'>) {
  const { t } = useTranslation();
  const pitch = useWatch({ control: form.control, name: 'pitch' });
  const [isChoosing, setChoosing] = useState(false);

  function choose(choice?: PitchChoice) {
    form.setValue('pitchId', choice?.id ?? null);
    form.setValue('pitch', choice && { name: choice.name, lat: choice.lat, lon: choice.lon });
    setChoosing(false);
  }

  return (
    <Labelled label={t('diary.pitch.label')}>
      <Card style={styles.card}>
        <ListRow
          icon={MapPin}
          title={pitch?.name ?? t('diary.pitch.choose')}
          onPress={() => setChoosing(true)}
          actions={
            pitch && (
              <IconButton bare icon={X} label={t('diary.pitch.remove')} onPress={() => choose()} />
            )
          }
        />
      </Card>
      {isChoosing && <PitchSheet onPick={choose} onClose={() => setChoosing(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
