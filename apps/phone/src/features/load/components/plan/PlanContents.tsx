import { placeOf, type Changes, type Outfit, type Place } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { contains, middleOf, toScreen } from '@/components/floor-plan/planFrame';
import type { PlanFrame } from '@/components/floor-plan/planFrame';
import { size } from '@/theme';
import { fittingGlyph, itemGlyph } from '../../glyphs';
import { useItemPan, type Drag } from '../../hooks/useDrag';
import type { PlanPlace } from '../../planPlaces';
import { layOutTokens, setApart, type Tokens } from '../../tokenLayout';
import { AdvisedMoves } from './PlanMarks';
import { Token } from './Token';

interface Props {
  caravan: Outfit;
  items: readonly LoadItem[];
  drawn: Changes | undefined;
  frame: PlanFrame;
  places: readonly PlanPlace[];
  drag: Drag;
  liftedId: string | undefined;
  onOpen: (place: Place) => void;
}

/** A share of the body's width. */
const fittingShare = 0.15;
const mostDigits = 99;

function arrange({
  caravan,
  items,
  drawn,
  frame,
  places,
}: Omit<Props, 'drag' | 'liftedId' | 'onOpen'>) {
  const fittings = setApart(
    caravan.fittings
      .filter(({ kind }) => !places.some(({ place }) => place === kind))
      .map((fitting) => ({
        fitting,
        size: Math.max(18, fittingShare * frame.body.width),
        ...toScreen(frame, fitting.xMm, fitting.yMm),
      })),
  );
  const moves = [...(drawn?.removals ?? []), ...(drawn?.moves ?? [])];
  const advised = new Set(moves.map(({ itemId }) => itemId));
  // What was just dropped must not vanish into a full place.
  const latest = items.reduce((a, b) => (a && a.updatedAt >= b.updatedAt ? a : b), items[0]);
  const wanted = new Set([latest?.id ?? '', ...advised]);
  const byPlace = places
    .filter(({ place }) => place !== 'car')
    .map(({ place, area }) => {
      const held = items.filter((item) => placeOf(caravan, item) === place);
      return layOutTokens(area, held, fittings, wanted);
    });
  const tokens = byPlace.flatMap(({ shown }) => shown);
  const areas = places
    .filter(({ place }) => moves.some(({ to }) => to === place))
    .map(({ area }) => area);
  const [arrow] = moves.flatMap(({ itemId, to }) => {
    const from = tokens.find(({ item }) => item.id === itemId);
    const area = places.find(({ place }) => place === to)?.area;
    // The car's middle holds its words.
    return from && area
      ? [{ from, to: { ...middleOf(area), ...(to === 'car' && { x: area.x }) } }]
      : [];
  });
  return {
    fittings,
    tokens,
    areas,
    arrow,
    advised,
    rests: byPlace.flatMap(({ rest }) => rest ?? []),
  };
}

/** One gesture serves all items, by nearness. */
function PlanGrip({
  tokens,
  frame: { body },
  places,
  drag,
  onOpen,
}: Pick<Props, 'frame' | 'places' | 'drag' | 'onOpen'> & { tokens: Tokens['shown'] }) {
  const left = body.x;
  const grips = tokens.map(({ item, x, y }) => ({ id: item.id, x: x - left, y }));

  const { pan, handle } = useItemPan(
    drag,
    (touch) => {
      'worklet';
      let [nearest, least]: [string | undefined, number] = [undefined, size.target];
      for (const { id, x, y } of grips) {
        const distance = Math.hypot(x - touch.x, y - touch.y);
        if (distance < least) [nearest, least] = [id, distance];
      }
      return nearest;
    },
    'plan',
    ({ x, y }) => {
      const tapped = places.find(({ area }) => contains(area, { x: x + left, y }));
      if (tapped) onOpen(tapped.place);
    },
  );

  return (
    <GestureDetector gesture={pan}>
      <Animated.View ref={handle} style={[styles.handle, { left, width: body.width }]} />
    </GestureDetector>
  );
}

/** What is fitted and packed, and the advised moves. */
export function PlanContents({ caravan, items, drawn, frame, places, ...props }: Props) {
  const { drag, liftedId, onOpen } = props;
  const { fittings, tokens, areas, arrow, advised, rests } = arrange({
    caravan,
    items,
    drawn,
    frame,
    places,
  });
  const lookOf = ({ id, pinned }: LoadItem) =>
    id === liftedId ? 'lifted' : advised.has(id) ? 'advised' : pinned ? 'fixed' : 'loose';
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.marks}>
        {fittings.map(({ fitting, ...disc }) => (
          <Token key={fitting.id} {...disc} glyph={fittingGlyph(fitting)} look="fixed" />
        ))}
        {rests.map(({ count, ...disc }, index) => (
          <Token
            key={index}
            {...disc}
            text={count > mostDigits ? `${mostDigits}+` : `+${count}`}
            look="fixed"
          />
        ))}
        {tokens.map(({ item, ...disc }) => (
          <Token
            key={item.id}
            testID={`token-${item.name}`}
            {...disc}
            glyph={itemGlyph(item)}
            look={lookOf(item)}
          />
        ))}
        {arrow && !liftedId && <AdvisedMoves areas={areas} arrow={arrow} />}
      </View>
      <PlanGrip {...{ tokens, frame, places, drag, onOpen }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  marks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  handle: { position: 'absolute', top: 0, bottom: 0 },
});
