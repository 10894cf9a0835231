import { type CaravanTemplate, layouts, searchTemplates, templateName } from '@caravan/rules';
import type { Region } from '@caravan/schema';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { Divider } from 'react-native-paper';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { LayoutThumbnail } from './LayoutThumbnail';

interface Props {
  region: Region;
  /** Shown above the models until a search starts. */
  header?: ReactElement;
  onChoose: (template: CaravanTemplate) => void;
}

export function TemplateList({ region, header, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const templates = searchTemplates(query, region);
  return (
    <>
      <SearchField label={t('caravans.templates.search')} value={query} onChangeText={setQuery} />
      <List
        // A new search starts at its first result.
        key={query}
        data={templates}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={query === '' ? header : null}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('caravans.templates.none')}
            message={t('caravans.templates.noneHelp')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={templateName(item, format.language)}
            detail={`${item.size ? t('caravans.templates.plain') : layouts[item.layout].name[format.language]} · ${format.quantity(item.gvmKg, 'mass', 0)}`}
            aside={<LayoutThumbnail shape={item} />}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
}
