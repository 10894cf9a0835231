import { isAboard, massOf } from '@caravan/rules';
import type { LoadItem, ZoneCode } from '@caravan/schema';
import type { PlanFrame, Rect } from '@/components/floor-plan/planFrame';

export const zoneLabelHeight = 21;
const row = { least: 29, most: 44 };
const leastChipWidth = 124;
const inset = 6;

export interface ZoneContents {
  rect: Rect & { code: ZoneCode };
  items: LoadItem[];
  /** The items that have room on the plan. The zone's sheet lists them all. */
  chips: { item: LoadItem; slot: Rect }[];
}

/** The nose of a small plan is wide but has no room for a chip under its label. */
export const hasLabelBeside = ({ height }: Rect) => height < zoneLabelHeight + row.least;

function slotsIn(rect: Rect): Rect[] {
  const { x, y, width, height } = rect;
  if (hasLabelBeside(rect)) return [{ x: x + width / 2, y, width: width / 2 - inset, height }];
  const room = height - zoneLabelHeight - 2;
  const rows = Math.max(1, Math.floor(room / row.least));
  const columns = Math.max(1, Math.floor((width - inset) / leastChipWidth));
  const size = { width: (width - 2 * inset) / columns, height: Math.min(row.most, room / rows) };
  return Array.from({ length: rows * columns }, (_, index) => ({
    ...size,
    x: x + inset + (index % columns) * size.width,
    y: y + zoneLabelHeight + Math.floor(index / columns) * size.height,
  }));
}

const worthDragging = (a: LoadItem, b: LoadItem) =>
  Number(a.pinned) - Number(b.pinned) || massOf(b) - massOf(a);

/** Each zone shows its heaviest loose items, and always those in `wanted` first. */
export function layOutZones(
  frame: PlanFrame,
  items: readonly LoadItem[],
  wanted: ReadonlySet<LoadItem>,
): ZoneContents[] {
  return frame.zones.map((rect) => {
    const inZone = items.filter((item) => item.zone === rect.code && isAboard(item));
    const slots = slotsIn(rect);
    const shown = inZone
      .sort((a, b) => Number(wanted.has(b)) - Number(wanted.has(a)) || worthDragging(a, b))
      .slice(0, slots.length)
      .sort(worthDragging);
    const chips = shown.map((item, index) => ({ item, slot: slots[index] as Rect }));
    return { rect, items: inZone, chips };
  });
}

/** The item that was edited last, alone: what was just dropped must not vanish into a full zone. */
export function lastEdited(items: readonly LoadItem[]): LoadItem[] {
  const [first] = items;
  return first ? [items.reduce((a, b) => (b.updatedAt > a.updatedAt ? b : a), first)] : [];
}
