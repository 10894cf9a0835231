import { massOf } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import Pin from 'lucide-react-native/icons/pin';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useLoadWords } from '../hooks/useLoadWords';

export function ItemRow({ item, onPress }: { item: LoadItem; onPress: () => void }) {
  const { t } = useTranslation();
  const words = useLoadWords();
  return (
    <ListRow
      title={words.item(item)}
      detail={item.pinned ? t('load.item.pin') : undefined}
      onPress={onPress}
      aside={
        <>
          {item.pinned && <Icon glyph={Pin} tone="muted" size={16} />}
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
