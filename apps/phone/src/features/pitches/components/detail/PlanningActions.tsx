import { pitchLimits } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { usePitchPhotoKeys } from '../../hooks/usePhotoEdits';
import { useHasReviewDraft } from '../../hooks/useReviewDraft';
import { inTravelOrder } from '../../savedLists';
import { StayCard } from '../saved/StayCard';
import type { StayTarget } from '../saved/StaySheet';

interface Props {
  pitch: KnownPitch;
  onPlan: (target: StayTarget) => void;
  onPhotos: () => void;
}

/** The user's own stays here, and what they can do before and after one. */
export function PlanningActions({ pitch, onPlan, onPhotos }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const hasDraft = useHasReviewDraft(pitch.id);
  const allStays = useRecords('plannedStay');
  const { keys, othersKeys } = usePitchPhotoKeys(pitch);
  const { id: pitchId, name, lat, lon } = pitch;
  const stays = inTravelOrder(allStays.filter((stay) => stay.pitchId === pitchId));
  const next = stays.find(({ arrival, departure }) => (departure ?? arrival ?? '') >= today);
  const hasOwnPhotos = keys.length > othersKeys.length;
  const reviewing = pitch.myReview ? 'edit' : 'write';
  const look = { compact: true, kind: 'outline', style: styles.action } as const;

  const planSun = () =>
    navigation.navigate('SunHere', {
      name,
      position: { lat, lon },
      from: next?.arrival ?? undefined,
      to: next?.departure ?? undefined,
    });

  return (
    <>
      {stays.map((stay) => (
        <StayCard key={stay.id} stay={stay} pitch={pitch} onEdit={() => onPlan({ stay })} />
      ))}
      <Row wrap style={styles.actions}>
        <Button
          {...look}
          icon={CalendarPlus}
          label={t('pitch.lists.add')}
          onPress={() => onPlan({ place: { pitchId, name, lat, lon } })}
        />
        <Button {...look} icon={Sun} label={t('sun.here')} onPress={planSun} />
        <Button
          {...look}
          icon={PenLine}
          label={t(`pitch.review.${hasDraft ? 'continue' : reviewing}`)}
          onPress={() => navigation.navigate('ReviewEditor', { pitchId })}
        />
        {(hasOwnPhotos || keys.length < pitchLimits.photos) && (
          <Button
            {...look}
            icon={ImagePlus}
            label={t(hasOwnPhotos ? 'pitch.photos.change' : 'pitch.photos.add')}
            onPress={onPhotos}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
