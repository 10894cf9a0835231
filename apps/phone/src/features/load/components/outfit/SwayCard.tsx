import { massOf, placeOf, swayOutlook, swingAt } from '@caravan/rules';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';
import type { Planner } from '../../hooks/usePlanner';

const [width, height, cycles, points] = [320, 72, 5, 120];
const mostNamed = 3;
/** Past this, a percentage would claim more than the model knows. */
const muchSooner = 0.5;

function swingPath(damping: number): string {
  const steps = Array.from({ length: points + 1 }, (_, step) => {
    const y = height / 2 - (height / 2 - 2) * swingAt(damping, (cycles * step) / points);
    return `${((width * step) / points).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${steps.join('L')}`;
}

function Named({ title, lines }: { title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <View accessible>
      <AppText variant="captionStrong">{title}</AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption" tone="muted">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** Two swings dying away: this packing's, and a clearly better one's. */
export function SwayCard({ caravan, items }: Pick<Planner, 'caravan' | 'items'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const words = useLoadWords();
  const { damping, blamed, better } = swayOutlook(caravan, items);
  const moves = better?.moves ?? [];

  function headline() {
    if (!better) return t('outfit.sway.same');
    if (better.sooner > muchSooner) return t('outfit.sway.muchSooner');
    return t('outfit.sway.sooner', { percent: Math.max(5, 5 * Math.round(20 * better.sooner)) });
  }
  const line = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <Card>
      <View>
        <AppText variant="label" tone="muted">
          {t('outfit.sway.label')}
        </AppText>
        <AppText variant="heading">{headline()}</AppText>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 ${height / 2}H${width}`} stroke={palette.border} />
        <Path
          {...line}
          d={swingPath(damping)}
          stroke={better ? palette.warningFill : palette.accent}
        />
        {better && (
          <Path
            {...line}
            d={swingPath(better.damping)}
            stroke={palette.goodFill}
            strokeDasharray="5 4"
          />
        )}
      </Svg>
      {better && (
        <>
          <Row wrap spread>
            <AppText variant="caption" tone="warning">
              {`— ${t('outfit.sway.asPacked')}`}
            </AppText>
            <AppText variant="caption" tone="good">
              {`- - ${moves.length > 0 ? t('outfit.sway.afterMoves', { count: moves.length }) : t('outfit.sway.best')}`}
            </AppText>
          </Row>
          <Named
            title={t('outfit.sway.blame')}
            lines={blamed
              .slice(0, mostNamed)
              .map((item) =>
                [
                  words.item(item),
                  words.mass(massOf(item)),
                  words.place(caravan, placeOf(caravan, item)),
                ].join(' · '),
              )}
          />
          <Named
            title={t('outfit.sway.helps')}
            lines={moves.slice(0, mostNamed).map(({ itemId, qty, to }) => {
              const name = items.find(({ id }) => id === itemId)?.name ?? '';
              return `${words.item({ name, qty })} → ${words.place(caravan, to)}`;
            })}
          />
        </>
      )}
      <AppText variant="small" tone="muted">
        {t('outfit.sway.leavesOut')}
      </AppText>
    </Card>
  );
}
