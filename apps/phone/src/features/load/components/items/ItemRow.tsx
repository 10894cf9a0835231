import { massOf } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { useLoadWords } from '@/hooks/useLoadWords';
import type { PlanItem } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space, themed } from '@/theme';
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
      aside={<AppText variant="strong">{words.mass(massOf(item))}</AppText>}
    />
  );
}

export function ListHeading({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText variant="label" tone="muted" role="heading" style={styles.heading}>
      {text}
    </AppText>
  );
}

export function ListRule() {
  const styles = useStyles();
  return <View style={styles.rule} />;
}

const useStyles = themed(({ border }) => ({
  heading: { paddingTop: space.md },
  rule: { marginVertical: 6, height: StyleSheet.hairlineWidth, backgroundColor: border },
}));
