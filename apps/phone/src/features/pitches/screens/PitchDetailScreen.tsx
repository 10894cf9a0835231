import Bookmark from 'lucide-react-native/icons/bookmark';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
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
import { PitchActions } from '../components/detail/PitchActions';
import { PitchBanners } from '../components/detail/PitchBanners';
import { PitchOrigin } from '../components/detail/PitchOrigin';
import { PitchPhotos } from '../components/detail/PitchPhotos';
import { PlanningActions } from '../components/detail/PlanningActions';
import { WithPitch } from '../components/detail/WithPitch';
import { FactsSheet } from '../components/editor/FactsSheet';
import { PhotosSheet } from '../components/editor/PhotosSheet';
import type { ReportRequest } from '../components/reviews/Contribution';
import { Reviews } from '../components/reviews/Reviews';
import { Tips } from '../components/reviews/Tips';
import { StaySheet, type StayTarget } from '../components/saved/StaySheet';

/** About two lines between the header's buttons. A longer name scrolls with the page. */
const longestNameInHeader = (width: number) => 2 * Math.floor((width - 136) / 13);

function Detail({ pitch, isStale }: { pitch: KnownPitch; isStale: boolean }) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const saved = useSavedPitch(pitch);
  const page = useRef<ScrollView>(null);
  const above = useRef<View>(null);
  const [hasScrolled, setScrolled] = useState(false);
  // Sheets are held here: turning the device rebuilds the columns, and must not lose typed text.
  const [editing, setEditing] = useState<'facts' | 'photos'>();
  const [reporting, setReporting] = useState<ReportRequest>();
  const [planning, setPlanning] = useState<StayTarget>();
  const stopEditing = () => setEditing(undefined);
  const nameFits = pitch.name.length <= longestNameInHeader(width / Math.min(fontScale, 1.4));

  const showReviews = () =>
    above.current?.measure((_x, _y, _width, y) =>
      page.current?.scrollTo({ y, animated: !reducedMotion }),
    );
  const scrolling = {
    tabIndex: 0,
    scrollEventThrottle: 1000,
    onScroll: hasScrolled ? undefined : () => setScrolled(true),
    style: styles.column,
    contentContainerStyle: styles.stack,
  } as const;

  const lead = (
    <>
      {!nameFits && (
        <AppText variant="title" role="heading">
          {pitch.name}
        </AppText>
      )}
      <PitchBanners pitch={pitch} isStale={isStale} />
      <PitchPhotos pitch={pitch} />
      <AtAGlance pitch={pitch} onShowReviews={showReviews} />
      <PlanningActions pitch={pitch} onPlan={setPlanning} onPhotos={() => setEditing('photos')} />
      <FactsCard pitch={pitch} onEdit={() => setEditing('facts')} />
    </>
  );
  const place = (
    <>
      <LocationCard pitch={pitch} hasScrolled={hasScrolled} />
      <PitchOrigin pitch={pitch} onReport={setReporting} />
    </>
  );

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={nameFits ? pitch.name : t('pitch.title')}
      subtitle={[words.place(pitch), words.kind(pitch)].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={Bookmark}
          tone={saved.isSaved ? 'accent' : 'text'}
          filled={saved.isSaved}
          label={t(saved.isSaved ? 'pitches.unsave' : 'pitches.save')}
          onPress={saved.toggle}
        />
      }
      footer={<PitchActions pitch={pitch} />}
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView {...scrolling}>
            {lead}
            {place}
          </ScrollView>
        )}
        <ScrollView ref={page} {...scrolling}>
          <View ref={above} collapsable={false} style={styles.stack}>
            {!isWide && lead}
            <Tips pitch={pitch} onReport={setReporting} />
          </View>
          <Reviews pitch={pitch} onReport={setReporting} />
          {isStale && pitch.reviewCount > 0 && !pitch.reviews?.length && (
            <AppText tone="muted">{t('pitch.reviews.notLoaded')}</AppText>
          )}
          {!isWide && place}
        </ScrollView>
      </View>
      {editing === 'facts' && <FactsSheet pitch={pitch} onClose={stopEditing} />}
      {editing === 'photos' && <PhotosSheet pitch={pitch} onClose={stopEditing} />}
      {planning && <StaySheet {...planning} onClose={() => setPlanning(undefined)} />}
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
  stack: { gap: space.md, paddingBottom: space.xs },
});
