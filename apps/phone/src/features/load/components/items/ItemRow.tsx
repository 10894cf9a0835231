import { massOf } from '@caravan/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { itemGlyph } from '../../glyphs';

export function ItemRow({ item, onPress }: { item: PlanItem; onPress: () => void }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const habits = [
    t(`load.placements.${item.placement}`),
    item.essential && t('load.item.essential'),
  ];
  return (
    <ListRow
      icon={itemGlyph(item)}
      title={words.item(item)}
      detail={habits.filter(Boolean).join(' · ')}
      onPress={onPress}
      aside={
        <>
          <AppText variant="strong">{words.mass(massOf(item))}</AppText>
          <Icon glyph={ChevronRight} tone="muted" />
        </>
      }
    />
  );
}

export function ListHeading({ text }: { text: string }) {
  return (
    <AppText variant="label" tone="muted" role="heading" style={styles.heading}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
