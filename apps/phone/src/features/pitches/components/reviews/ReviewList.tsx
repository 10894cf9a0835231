import { areaLimits, reviewSorts, type Review, type ReviewSort } from '@caravan/schema';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Choice } from '@/components/Choice';
import { List, type ListRef } from '@/components/List';
import { itemsOf, ListEnd, loadMore } from '@/components/QueryStates';
import { Stars } from '@/components/Stars';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { space } from '@/theme';
import { HiddenBanner } from '../detail/PitchBanners';
import { Section } from '../detail/Section';
import { Contribution, type ReportRequest } from './Contribution';
import { Histogram } from './Histogram';

export interface ReviewListHandle {
  /** Scrolls to where the reviews begin. */
  show: () => void;
}

interface Props {
  ref: Ref<ReviewListHandle>;
  pitch: KnownPitch;
  onReport: (request: ReportRequest) => void;
  /** What scrolls above the reviews. */
  children: ReactNode;
}

function inOrder(reviews: readonly Review[], sort: ReviewSort): Review[] {
  const byVotes = (a: Review, b: Review) =>
    sort === 'helpful' ? b.helpfulCount - a.helpfulCount : 0;
  return [...reviews].sort(
    (a, b) => byVotes(a, b) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
}

function ReviewCard({ review, onReport }: { review: Review; onReport: Props['onReport'] }) {
  const { t } = useTranslation();
  return (
    <Contribution kind="reviews" item={review} onReport={onReport}>
      <Stars value={review.stars} />
      {review.text !== '' && <AppText>{review.text}</AppText>}
      {review.hidden && <HiddenBanner message={t('pitch.review.hidden')} />}
    </Contribution>
  );
}

export function ReviewList({ ref, pitch, onReport, children }: Props) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const [sort, setSort] = useState<ReviewSort>('newest');
  const [wantsMore, setWantsMore] = useState(false);
  // The page comes with the newest reviews.
  const query = pitchApi.useReviewsInfiniteQuery(
    { pitchId: pitch.id, sort },
    { skip: sort === 'newest' && !wantsMore },
  );
  const list = useRef<ListRef<Review>>(null);
  const above = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    show: () =>
      above.current?.measure((_x, _y, _width, offset) =>
        list.current?.scrollToOffset({ offset, animated: !reducedMotion }),
      ),
  }));

  const { reviews = [] } = pitch;
  const listed = query.currentData ? itemsOf(query, ({ id }) => id) : inOrder(reviews, sort);
  const others = listed.filter(({ id }) => id !== pitch.myReview?.id);
  const showMore = () =>
    query.isUninitialized ? setWantsMore(reviews.length >= areaLimits.reviews) : loadMore(query);

  return (
    <List
      ref={list}
      data={others}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ReviewCard review={item} onReport={onReport} />
        </View>
      )}
      onEndReached={showMore}
      ListHeaderComponent={
        <>
          <View ref={above} collapsable={false} style={styles.above}>
            {children}
          </View>
          <Section title={t('pitch.reviews.title')}>
            {pitch.reviewCount > 0
              ? pitch.histogram && <Histogram pitch={pitch} />
              : !pitch.myReview && <AppText tone="muted">{t('pitch.reviews.none')}</AppText>}
            {pitch.myReview && <ReviewCard review={pitch.myReview} onReport={onReport} />}
            {(others.length > 1 || sort !== 'newest') && (
              <Choice
                hideLabel
                label={t('pitch.reviews.order')}
                options={reviewSorts.map((value) => ({
                  value,
                  label: t(`pitch.reviews.${value}`),
                }))}
                value={sort}
                onChange={setSort}
              />
            )}
          </Section>
        </>
      }
      ListFooterComponent={
        <View style={styles.row}>{pitch.reviewCount > 0 && <ListEnd query={query} />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  above: { gap: space.md, paddingBottom: space.md },
  row: { paddingTop: space.sm },
});
