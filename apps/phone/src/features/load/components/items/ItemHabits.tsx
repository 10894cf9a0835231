import { placedAs } from '@caravan/rules';
import { placements, type LoadItem } from '@caravan/schema';
import { Banner } from '@/components/Banner';
import { CheckRow } from '@/components/CheckRow';
import { Choice } from '@/components/Choice';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  item: PlanItem;
  onChange: (fields: Partial<LoadItem>) => void;
}

/** What advice may do with an item. */
export function ItemHabits({ item, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Choice
        label={t('load.item.mayGo')}
        value={item.placement}
        onChange={(placement) => onChange(placedAs(placement))}
        options={placements.map((value) => ({ value, label: t(`load.placements.${value}`) }))}
      />
      <CheckRow
        title={t('load.item.essential')}
        detail={t('load.item.essentialDetail')}
        checked={item.essential}
        onChange={(essential) => onChange({ essential })}
      />
      {item.declined?.map((kind, _, all) => (
        <Banner
          key={kind}
          message={t(`load.item.declined.${kind}`)}
          action={{
            label: t('load.item.allowAgain'),
            onPress: () => onChange({ declined: all.filter((other) => other !== kind) }),
          }}
        />
      ))}
    </>
  );
}
