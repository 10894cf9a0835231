import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ReportSheet } from '@/components/report/ReportSheet';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useIsWide } from '@/hooks/useIsWide';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useSavedPitch } from '@/hooks/useSavedPitch';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { AtAGlance } from '../components/detail/AtAGlance';
import { FactsCard } from '../components/detail/FactsCard';
import { LocationCard } from '../components/detail/LocationCard';
import { PitchBanners } from '../components/detail/PitchBanners';
import { PitchOrigin } from '../components/detail/PitchOrigin';
import { PitchPhotos } from '../components/detail/PitchPhotos';
import { WithPitch } from '../components/detail/WithPitch';
import { FactsSheet } from '../components/editor/FactsSheet';
import { PhotosSheet } from '../components/editor/PhotosSheet';
import type { ReportRequest } from '../components/reviews/Contribution';
import { ReviewList, type ReviewListHandle } from '../components/reviews/ReviewList';
import { Tips } from '../components/reviews/Tips';
import { useReviewDraft } from '../hooks/useReviewDraft';

const LONGEST_NAME_IN_HEADER = 24;

function ReviewButton({ pitch }: { pitch: KnownPitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useReviewDraft(pitch.id);
  const withoutDraft = pitch.myReview ? 'edit' : 'write';
  return (
    <Button
      icon={PenLine}
      label={t(`pitch.review.${draft ? 'continue' : withoutDraft}`)}
      onPress={() => navigation.navigate('ReviewEditor', { pitchId: pitch.id })}
    />
  );
}

function Detail({ pitch, isStale }: { pitch: KnownPitch; isStale: boolean }) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const isWide = useIsWide();
  const saved = useSavedPitch(pitch);
  const reviews = useRef<ReviewListHandle>(null);
  // Sheets are held here: turning the device rebuilds the columns, and must not lose typed text.
  const [editing, setEditing] = useState<'facts' | 'photos'>();
  const [reporting, setReporting] = useState<ReportRequest>();
  const stopEditing = () => setEditing(undefined);
  const type = words.type(pitch.type);
  const nameFits = pitch.name.length <= LONGEST_NAME_IN_HEADER;

  const lead = (
    <>
      {!nameFits && (
        <AppText variant="title" role="heading">
          {pitch.name}
        </AppText>
      )}
      <PitchBanners pitch={pitch} isStale={isStale} />
      <PitchPhotos pitch={pitch} onEdit={() => setEditing('photos')} />
      <AtAGlance pitch={pitch} onShowReviews={() => reviews.current?.show()} />
    </>
  );
  const tips = <Tips pitch={pitch} onReport={setReporting} />;
  const place = (
    <>
      <FactsCard pitch={pitch} onEdit={() => setEditing('facts')} />
      <LocationCard pitch={pitch} />
      <PitchOrigin pitch={pitch} onReport={setReporting} />
    </>
  );

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={nameFits ? pitch.name : type}
      subtitle={nameFits ? type : undefined}
      actions={
        <IconButton
          icon={Bookmark}
          tone={saved.isSaved ? 'accent' : 'text'}
          filled={saved.isSaved}
          label={t(saved.isSaved ? 'pitches.unsave' : 'pitches.save')}
          onPress={saved.toggle}
        />
      }
      footer={!isWide && <ReviewButton pitch={pitch} />}
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView tabIndex={0} style={styles.column} contentContainerStyle={styles.side}>
            {lead}
            {place}
          </ScrollView>
        )}
        <View style={[styles.column, isWide && styles.side]}>
          <ReviewList ref={reviews} pitch={pitch} onReport={setReporting}>
            {!isWide && lead}
            {tips}
            {!isWide && place}
          </ReviewList>
          {isWide && <ReviewButton pitch={pitch} />}
        </View>
      </View>
      {editing === 'facts' && <FactsSheet pitch={pitch} onClose={stopEditing} />}
      {editing === 'photos' && <PhotosSheet pitch={pitch} onClose={stopEditing} />}
      {reporting && <ReportSheet {...reporting} onClose={() => setReporting(undefined)} />}
    </Screen>
  );
}

export function PitchDetailScreen({ route }: ScreenProps<'PitchDetail'>) {
  return (
    <WithPitch pitchId={route.params.pitchId}>
      {(pitch, isStale) => <Detail key={pitch.id} pitch={pitch} isStale={isStale} />}
    </WithPitch>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
  side: { gap: space.md, paddingBottom: space.sm },
});
