import type { RecordData } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { useHandOver } from '@/hooks/useHandOver';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store';
import { space } from '@/theme';
import type { PlannedStay } from '../../savedLists';
import { StayLines } from './StayCard';

interface Props {
  place: RecordData<'savedPitch'>;
  /** Undefined for a pitch that is in no list. */
  stay?: PlannedStay;
  onPlan: () => void;
}

export function SavedRow({ place, stay, onPlan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePitchWords();
  const { navigate } = useHandOver();
  const { pitchId } = place;
  const pitch = useAppSelector((state) => state.pitches.rows[pitchId]);
  const { name } = pitch ?? place;
  const fit = pitch && words.fit(pitch);
  const warning = pitch === null ? t('pitch.gone') : fit?.tone === 'bad' && fit.text;

  return (
    <Card role="article" style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('PitchDetail', { pitchId })}
        style={styles.words}
      >
        <AppText variant="strong">{name}</AppText>
        {pitch && (
          <AppText variant="caption" tone="muted">
            {[
              words.place(pitch),
              pitch.reviewCount > 0 && `★\u00a0${words.rating(pitch.avgRating)}`,
              words.price(pitch),
            ]
              .filter(Boolean)
              .join(' · ') || words.kind(pitch)}
          </AppText>
        )}
        {warning && (
          <AppText variant="captionStrong" tone="bad">
            {warning}
          </AppText>
        )}
        {stay && <StayLines stay={stay} pitch={pitch ?? undefined} />}
      </Tappable>
      <View style={styles.actions}>
        <IconButton
          bare
          icon={stay ? Pencil : CalendarPlus}
          label={t(stay ? 'pitch.lists.editStay' : 'pitch.lists.addNamed', { name })}
          onPress={onPlan}
        />
        <IconButton
          bare
          icon={Navigation}
          tone="accent"
          label={t('pitch.lists.navigateTo', { name })}
          onPress={() => navigate(pitch ?? place)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  words: { flex: 1, gap: 2, justifyContent: 'center', paddingVertical: space.sm },
  actions: { justifyContent: 'space-between' },
});
