import { areaLimits } from '@caravan/schema';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { itemsOf } from '@/components/QueryStates';
import { Row } from '@/components/Row';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { Section } from '../detail/Section';
import { Contribution, type ReportRequest } from './Contribution';
import { ShowMore } from './ShowMore';

const SHOWN_AT_FIRST = 2;
const SHOWN_MORE = 10;

interface Props {
  pitch: KnownPitch;
  onReport: (request: ReportRequest) => void;
}

/** Most helpful first. A few at a time, since the facts and reviews come after them. */
export function Tips({ pitch, onReport }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  // The page comes with the most helpful tips.
  const { tips: first = [] } = pitch;
  const mayHaveMore = first.length >= areaLimits.tips && (pitch.tipCount ?? 0) > first.length;
  const query = pitchApi.useTipsInfiniteQuery(pitch.id, {
    skip: !mayHaveMore || shown <= first.length,
  });
  const tips = query.currentData ? itemsOf(query, ({ id }) => id) : first;

  if (!pitch.tips && pitch.topTip === null) return null;
  return (
    <Section title={t('pitch.tips.title')}>
      {tips.slice(0, shown).map((tip) => (
        <Contribution key={tip.id} kind="tips" item={tip} onReport={onReport}>
          <Row style={styles.tip}>
            <Icon glyph={Lightbulb} tone="accent" />
            <AppText style={styles.text}>{tip.text}</AppText>
          </Row>
        </Contribution>
      ))}
      {tips.length === 0 && (
        <AppText tone={pitch.topTip ? 'text' : 'muted'}>
          {pitch.topTip ?? t('pitch.tips.none')}
        </AppText>
      )}
      <ShowMore
        label={t('pitch.tips.more')}
        wanted={shown}
        loaded={tips.length}
        query={query}
        onPress={() => setShown(shown + SHOWN_MORE)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ tip: { alignItems: 'flex-start' }, text: { flex: 1 } });
