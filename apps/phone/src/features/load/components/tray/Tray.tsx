import { massOf, placeOf, type Outfit } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import Fuel from 'lucide-react-native/icons/cylinder';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, usePalette } from '@/theme';
import { itemGlyph } from '../../glyphs';
import { useItemPan, type Drag } from '../../hooks/useDrag';
import type { Planner } from '../../hooks/usePlanner';
import type { ShowSheet } from '../sheets/openSheet';
import { TrayChip } from './TrayChip';

interface Props {
  planner: Planner;
  drag: Drag;
  /** A column beside the plan, instead of a row beneath it. */
  isColumn: boolean;
  show: ShowSheet;
}

function TrayItem({
  caravan,
  item,
  drag,
  isColumn,
  show,
}: Omit<Props, 'planner'> & { caravan: Outfit; item: LoadItem }) {
  const words = useLoadWords();
  const { id } = item;
  const { pan, handle, wasDragged } = useItemPan(
    drag,
    () => {
      'worklet';
      return id;
    },
    isColumn ? 'column' : 'row',
  );
  return (
    <GestureDetector gesture={pan} touchAction={isColumn ? 'pan-y' : 'pan-x'}>
      <Animated.View ref={handle} style={isColumn ? styles.inColumn : styles.inRow}>
        <TrayChip
          testID={`chip-${item.name}`}
          glyph={itemGlyph(item)}
          title={words.item(item)}
          detail={`${words.mass(massOf(item))} · ${words.place(caravan, placeOf(caravan, item))}`}
          // A mouse ends its drag with a click.
          onPress={() => wasDragged.get() || show({ kind: 'item', itemId: id })}
        />
      </Animated.View>
    </GestureDetector>
  );
}

/** What is in the car has no token on the plan, so it comes first. */
const rankOf = ({ place }: LoadItem) => (place === 'car' ? 0 : place === 'home' ? 2 : 1);
const inTrayOrder = (a: LoadItem, b: LoadItem) => rankOf(a) - rankOf(b) || massOf(b) - massOf(a);

/** Every item of the plan by its whole name, to drag onto a place or to tap. */
export function Tray({ planner: { caravan, items, load, strays }, drag, isColumn, show }: Props) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const words = useLoadWords();
  const offer = strays.length > 0 && t('load.onBoard.strays', { count: strays.length });
  const add = (
    <IconButton
      bare
      icon={Plus}
      tone="onPrimary"
      label={t('load.addItems')}
      style={[styles.add, { backgroundColor: primary }]}
      onPress={() => show({ kind: 'place' })}
    />
  );
  const onBoard = (
    <View style={isColumn ? styles.fill : styles.inRow}>
      <TrayChip
        glyph={Fuel}
        testID="on-board"
        title={t(`load.onBoard.${isColumn ? 'title' : 'short'}`)}
        detail={
          offer ||
          (caravan.fittings.length > 0 ? words.roundedUp(load.fittedKg) : t('load.onBoard.hint'))
        }
        tone={offer ? 'accent' : 'muted'}
        onPress={() => show({ kind: 'onBoard' })}
      />
    </View>
  );
  const list = (
    <List
      testID="tray"
      horizontal={!isColumn}
      drawDistance={isColumn ? undefined : 250}
      showsHorizontalScrollIndicator={false}
      data={[...items].sort(inTrayOrder)}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={isColumn ? null : onBoard}
      renderItem={({ item }) => <TrayItem {...{ caravan, item, drag, isColumn, show }} />}
    />
  );
  return isColumn ? (
    <View style={[styles.fill, styles.column]}>
      <Row>
        {add}
        {onBoard}
      </Row>
      {list}
    </View>
  ) : (
    <Row>
      {add}
      <View style={[styles.fill, styles.row]}>{list}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { height: size.target },
  column: { gap: space.sm },
  add: { borderRadius: radius.chip },
  inRow: { paddingRight: space.sm },
  inColumn: { paddingBottom: space.sm },
});
