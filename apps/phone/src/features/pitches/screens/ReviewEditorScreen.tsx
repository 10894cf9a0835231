import { currencyIn, usualCurrency } from '@caravan/rules';
import { inLanguage, reviewInputSchema, reviewLimits } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { confirmDiscard } from '@/components/form/discard';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, useAppSelector } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { showNotice } from '@/store/noticeSlice';
import { HiddenBanner } from '../components/detail/PitchBanners';
import { WithPitch } from '../components/detail/WithPitch';
import { changedFields } from '../components/editor/changes';
import { StarPicker } from '../components/reviews/StarPicker';
import { StayFields } from '../components/reviews/StayFields';
import { useByValue } from '../hooks/useByValue';
import {
  inputOfValues,
  useReviewDraft,
  valuesOfReview,
  type ReviewValues,
} from '../hooks/useReviewDraft';

const maxLengths = { text: reviewLimits.textLength, tip: reviewLimits.tipLength };
const COUNT_FROM_SHARE = 0.8;

function ReviewForm({ pitch }: { pitch: KnownPitch }) {
  const { id: pitchId, name, myReview } = pitch;
  const { t } = useTranslation();
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const displayName = useAppSelector((state) => state.session.user?.displayName);
  const [loadPage] = pitchApi.useLazyPitchPageQuery();
  const [writeReview] = pitchApi.useWriteReviewMutation();
  const [deleteReview] = pitchApi.useDeleteReviewMutation();
  const { busy, failure, run } = useRequest();
  const [draft, setDraft] = useReviewDraft(pitchId);
  const [isRestored, setRestored] = useState(draft !== undefined);
  const [isChecked, setChecked] = useState(false);
  // A draft cannot store the NaN of a number that is half typed.
  const [unreadable, setUnreadable] = useState<Partial<ReviewValues>>({});

  // The draft is the form's state, so that each keystroke is kept.
  const localCurrency = currencyIn(pitch.country);
  const published = valuesOfReview(myReview, localCurrency);
  const currencies = useByValue([...new Set([localCurrency, published.currency, usualCurrency])]);
  const { basedOn, ...edits } = draft ?? {};
  const values = { ...published, ...edits, ...unreadable };
  const parsed = reviewInputSchema.safeParse(inputOfValues(values), inLanguage(language));

  const edit = useLatestCallback((change: Partial<ReviewValues>) => {
    const next = { ...values, ...change };
    setUnreadable(Object.fromEntries(Object.entries(next).filter(([, one]) => Number.isNaN(one))));
    const changed = changedFields(published, next);
    const began = draft ? basedOn : myReview?.updatedAt;
    setDraft(Object.keys(changed).length > 0 ? { ...changed, basedOn: began } : undefined);
  });

  function finish(notice: string) {
    if (navigation.isFocused()) navigation.goBack();
    setDraft(undefined);
    dispatch(showNotice(notice));
  }

  function publish() {
    setChecked(true);
    const review = parsed.data;
    if (!review) return;
    void run(async () => {
      // A review that this device has not seen is shown before anything replaces it.
      const [latest] = (await loadPage(pitchId).unwrap()).items;
      const unseen = latest?.pitch.myReview;
      if (unseen && unseen.updatedAt !== myReview?.updatedAt)
        return dispatch(showNotice(t('pitch.review.foundEarlier')));
      await writeReview({ pitchId, review }).unwrap();
      finish(t('pitch.review.saved'));
    });
  }

  async function remove() {
    const agreed = await confirm({
      title: t('pitch.review.deleteQuestion'),
      message: t('pitch.review.deleteEffect'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    await run(async () => {
      await deleteReview(pitchId).unwrap();
      finish(t('pitch.review.deleted'));
    });
  }

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    setDraft(undefined);
    setUnreadable({});
    setRestored(false);
  }

  const replaced = (['text', 'tip'] as const)
    .filter((field) => field in edits && published[field] !== '' && basedOn !== myReview?.updatedAt)
    .map((field) => published[field]);

  const textField = (field: 'text' | 'tip') => {
    const [used, max] = [values[field].length, maxLengths[field]];
    return (
      <TextField
        multiline
        label={t(`pitch.review.${field}.label`)}
        placeholder={t(`pitch.review.${field}.example`)}
        hint={
          used > max * COUNT_FROM_SHARE
            ? t('pitch.review.characters', { used, max })
            : t(
                published[field] && field in edits
                  ? 'pitch.review.losesVotes'
                  : `pitch.review.${field}.hint`,
                { name: displayName },
              )
        }
        error={parsed.error?.issues.find(({ path }) => path[0] === field)?.message}
        value={values[field]}
        onChangeText={(typed) => edit({ [field]: typed })}
      />
    );
  };

  return (
    <Screen
      title={t('pitch.yours.reviews')}
      subtitle={name}
      footer={
        <>
          {isChecked && parsed.error && (
            <Banner
              tone="bad"
              message={t(
                values.stars === 0 ? 'pitch.review.needsStars' : 'pitch.editor.checkFields',
              )}
            />
          )}
          {failure && (
            <Banner
              tone="bad"
              message={[failure.message, draft && t('pitch.review.kept')].join('\n').trim()}
            />
          )}
          <Button
            label={t(myReview ? 'pitch.review.update' : 'pitch.review.publish')}
            busy={busy}
            onPress={publish}
          />
        </>
      }
    >
      {pitch.reviewStaysHidden && (
        <HiddenBanner message={t(myReview ? 'pitch.review.hidden' : 'pitch.review.staysHidden')} />
      )}
      {replaced.length > 0 && (
        <Banner tone="warning" message={[t('pitch.review.replaces'), ...replaced].join('\n')} />
      )}
      {isRestored && draft && (
        <Banner
          message={t('pitch.review.restored')}
          action={{ label: t('common.discard.action'), onPress: () => void discardDraft() }}
        />
      )}
      <StarPicker value={values.stars} onChange={(chosen) => edit({ stars: chosen })} />
      {textField('text')}
      {textField('tip')}
      <StayFields values={values} onChange={edit} currencies={currencies} showsErrors={isChecked} />
      {myReview && (
        <Button
          compact
          kind="danger"
          icon={Trash}
          label={t('pitch.review.delete')}
          disabled={busy}
          onPress={() => void remove()}
        />
      )}
    </Screen>
  );
}

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>) {
  return (
    <WithPitch pitchId={route.params.pitchId}>{(pitch) => <ReviewForm pitch={pitch} />}</WithPitch>
  );
}
