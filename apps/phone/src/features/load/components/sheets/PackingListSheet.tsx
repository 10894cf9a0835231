import { massOf } from '@caravan/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { usePackingList } from '../../hooks/usePackingList';
import type { Planner } from '../../hooks/usePlanner';
import { ListHeading, ListRule } from '../items/ItemRow';
import type { SheetProps, ShowSheet } from './openSheet';

interface RowProps {
  item: PlanItem;
  show: ShowSheet;
  onChange: Planner['changeItem'];
}

/** Memoised by hand, so that a tick draws one row. */
const PackingRow = memo(function PackingRow({ item, show, onChange }: RowProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const row = {
    title: words.item(item),
    detail: words.mass(massOf(item)),
    actions: (
      <IconButton
        bare
        icon={Pencil}
        tone="muted"
        label={t('load.list.edit', { name: item.name })}
        onPress={() => show({ kind: 'item', itemId: item.id, back: { kind: 'list' } })}
      />
    ),
  };
  if (item.place === 'home') return <ListRow {...row} tone="muted" />;
  return (
    <CheckRow
      {...row}
      tone={item.packed ? 'muted' : undefined}
      checked={item.packed ?? false}
      onChange={(isPacked) => onChange(item, { packed: isPacked })}
    />
  );
});

export function PackingListSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const onChange = useLatestCallback(planner.changeItem);
  const { sections, share } = usePackingList(planner);
  const rows = sections.flatMap(({ heading, items }) => [heading, ...items]);
  const taken = planner.items.filter(({ place }) => place !== 'home');
  const packed = taken.filter((item) => item.packed);

  const action = { compact: true, style: styles.action };
  return (
    <Sheet
      tall
      title={t('load.list.title')}
      subtitle={t('load.list.progress', { packed: packed.length, count: taken.length })}
      onClose={() => show()}
      footer={
        rows.length > 0 && (
          <Row wrap>
            <Button
              {...action}
              kind="outline"
              label={t('load.list.untick')}
              disabled={packed.length === 0}
              onPress={() => planner.changeItems(packed, { packed: false })}
            />
            <Button
              {...action}
              icon={Share}
              label={t('load.list.share')}
              // The sheet stays until the system's own is done: iOS presents that one from it.
              onPress={() => void share().then(() => show())}
            />
          </Row>
        )
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        ItemSeparatorComponent={ListRule}
        getItemType={(row) => typeof row}
        ListEmptyComponent={<AppText tone="muted">{t('load.list.empty')}</AppText>}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <ListHeading text={row} />
          ) : (
            <PackingRow item={row} show={show} onChange={onChange} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
