import { shareAtEnds } from '@caravan/rules';
import type { BalancePlan, LoadAssessment, Recommendation } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useAdviceWords } from '../hooks/useAdviceWords';
import { useLoadWords } from '../hooks/useLoadWords';
import type { Planner } from '../hooks/usePlanner';
import type { ShowSheet } from './sheets/openSheet';
import { statusLooks } from '../status';

interface BarProps {
  title: string;
  detail: string;
  after?: LoadAssessment;
  more?: string;
  onPress?: () => void;
  action?: { label: string; kind?: 'outline'; onPress: () => void };
}

function Bar({ title, detail, after, more, onPress, action }: BarProps) {
  const words = useLoadWords();
  const Words = onPress ? Tappable : View;
  return (
    <Card testID="advice-bar" style={styles.bar}>
      <Words style={styles.words} {...(onPress && { onPress })}>
        <AppText variant="strong">{title}</AppText>
        <View style={styles.detail}>
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={after ? 1 : 2}
            style={styles.subject}
          >
            {detail}
          </AppText>
          {after && (
            <AppText
              variant="captionStrong"
              tone={statusLooks[after.status].tone}
              style={styles.whole}
            >
              {` → ${words.tongue(after)}`}
            </AppText>
          )}
          {more && (
            <AppText
              variant="captionStrong"
              tone="accent"
              style={styles.whole}
            >{` · ${more}`}</AppText>
          )}
        </View>
      </Words>
      {action && <Button compact {...action} />}
    </Card>
  );
}

interface Props {
  planner: Planner;
  advice: readonly Recommendation[];
  /** Balancing that is being previewed. */
  balance?: BalancePlan;
  show: ShowSheet;
}

/** The one thing to do next, in a line, with the way to the rest. */
export function AdviceBar({ planner, advice, balance, show }: Props) {
  const { t } = useTranslation();
  const { caravan, items, load } = planner;
  const words = useAdviceWords(planner);
  const [proposal] = balance?.options ?? [];
  const [best] = advice;

  if (proposal) {
    const onPress = () => show({ kind: 'balance' });
    return (
      <Bar
        title={t('load.balancing.moves', { count: proposal.moves.length })}
        detail={balance?.proven ? t('load.balancing.fewest') : t('load.panel.tongue')}
        after={proposal.after}
        action={{ label: t('load.balancing.steps'), kind: 'outline', onPress }}
      />
    );
  }
  if (items.length === 0) {
    const onPress = () => show({ kind: 'kits' });
    return (
      <Bar
        title={t('load.advice.empty')}
        detail={t('load.advice.emptyDetail')}
        action={{ label: t('load.advice.kits'), kind: 'outline', onPress }}
      />
    );
  }

  const showAll = () => show({ kind: 'advice' });
  if (!best) {
    const isBalanced = load.status === 'green' && load.sideStatus === 'green';
    const percent = Math.round(100 * shareAtEnds(caravan, items));
    return (
      <Bar
        title={t(`load.advice.${isBalanced ? 'none' : 'stuck'}`)}
        detail={t(`load.advice.${isBalanced ? 'swayShort' : 'stuckDetail'}`, { percent })}
        onPress={showAll}
      />
    );
  }
  const action =
    best.kind === 'move'
      ? { label: t('load.apply'), onPress: () => planner.follow(best) }
      : best.kind === 'reduce'
        ? { label: t('load.advice.see'), kind: 'outline' as const, onPress: showAll }
        : {
            label: t('load.advice.add'),
            onPress: () => show({ kind: 'zone', zone: best.zone }),
          };
  const hasResult = best.kind !== 'reduce' || best.removals.length > 0;
  return (
    <Bar
      title={words.title(best)}
      detail={words.subject(best)}
      after={hasResult ? best.after : undefined}
      more={advice.length > 1 ? t('load.advice.more', { count: advice.length - 1 }) : undefined}
      onPress={showAll}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, minHeight: 44, justifyContent: 'center' },
  detail: { flexDirection: 'row' },
  whole: { flexShrink: 0 },
  subject: { flexShrink: 1 },
});
