import { areaLimits, aspects, reviewSorts, type Review, type ReviewSort } from '@caravan/schema';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Choice } from '@/components/Choice';
import { itemsOf } from '@/components/QueryStates';
import { Stars } from '@/components/Stars';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { HiddenBanner } from '../detail/PitchBanners';
import { Section } from '../detail/Section';
import { Contribution, type ReportRequest } from './Contribution';
import { RatingSummary } from './RatingSummary';
import { ShowMore } from './ShowMore';

const SHOWN_AT_FIRST = 2;
const SHOWN_MORE = 20;

interface Props {
  pitch: KnownPitch;
  onReport: (request: ReportRequest) => void;
}

function ReviewCard({ review, onReport }: { review: Review; onReport: Props['onReport'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const { stay } = review;
  const stayed = [
    stay.month && t('pitch.stay.in', { month: format.date(`${stay.month}-01`, 'monthAndYear') }),
    stay.outfitM && t('pitch.stay.with', { length: words.length(stay.outfitM) }),
    stay.price && `${format.money(stay.price)} ${t('pitch.glance.aNight')}`,
    ...aspects.map(
      (aspect) => stay[aspect] && `${t(`pitch.aspects.${aspect}`)}\u00a0${stay[aspect]}/5`,
    ),
    !review.isRated && t('pitch.reviews.notRated'),
  ].filter(Boolean);
  return (
    <Contribution kind="reviews" item={review} onReport={onReport}>
      <Stars value={review.stars} />
      {review.text !== '' && <AppText>{review.text}</AppText>}
      {stayed.length > 0 && (
        <AppText variant="caption" tone="muted">
          {stayed.join(' · ')}
        </AppText>
      )}
      {review.hidden && <HiddenBanner message={t('pitch.review.hidden')} />}
    </Contribution>
  );
}

/** The page comes with the newest reviews. Further ones and another order are asked for. */
export function Reviews({ pitch, onReport }: Props) {
  const { t } = useTranslation();
  const [sort, setSort] = useState<ReviewSort>('newest');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { reviews: newest = [], myReview } = pitch;
  const needsMore = newest.length >= areaLimits.reviews && shown >= newest.length;
  const query = pitchApi.useReviewsInfiniteQuery(
    { pitchId: pitch.id, sort },
    { skip: sort === 'newest' && !needsMore },
  );
  const atHand =
    sort === 'newest' ? newest : [...newest].sort((a, b) => b.helpfulCount - a.helpfulCount);
  const listed = query.currentData ? itemsOf(query, ({ id }) => id) : atHand;
  const others = listed.filter(({ id }) => id !== myReview?.id);

  return (
    <Section title={t('pitch.reviews.title')}>
      {pitch.reviewCount > 0 ? (
        <RatingSummary pitch={pitch} />
      ) : (
        !myReview &&
        others.length === 0 && <AppText tone="muted">{t('pitch.reviews.none')}</AppText>
      )}
      {myReview && <ReviewCard review={myReview} onReport={onReport} />}
      {others.length > 1 && (
        <Choice
          hideLabel
          label={t('pitch.reviews.order')}
          options={reviewSorts.map((value) => ({ value, label: t(`pitch.reviews.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
      {others.slice(0, shown).map((review) => (
        <ReviewCard key={review.id} review={review} onReport={onReport} />
      ))}
      <ShowMore
        label={t('pitch.reviews.more')}
        wanted={shown}
        loaded={others.length}
        query={query}
        onPress={() => setShown(shown + SHOWN_MORE)}
      />
    </Section>
  );
}
