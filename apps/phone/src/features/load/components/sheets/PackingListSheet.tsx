import Share from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { ItemRow, ListHeading } from '../ItemRow';
import { useLoadWords } from '../../hooks/useLoadWords';
import { usePackingList } from '../../hooks/usePackingList';
import type { SheetProps } from './openSheet';

export function PackingListSheet({ planner, show }: SheetProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { sections, share } = usePackingList(planner);
  const rows = useMemo(
    () => sections.flatMap(({ heading, items }) => [heading, ...items]),
    [sections],
  );
  return (
    <Sheet
      tall
      title={t('load.list.title')}
      subtitle={words.live(planner.caravan, planner.load)}
      onClose={() => show()}
      footer={
        rows.length > 0 && (
          <Button
            icon={Share}
            label={t('load.list.share')}
            // The sheet stays until the system's own is done: iOS presents that one from it.
            onPress={() => void share().then(() => show())}
          />
        )
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListEmptyComponent={<AppText tone="muted">{t('load.list.empty')}</AppText>}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <ListHeading text={row} />
          ) : (
            <ItemRow
              item={row}
              onPress={() => show({ kind: 'item', itemId: row.id, back: { kind: 'list' } })}
            />
          )
        }
      />
    </Sheet>
  );
}
