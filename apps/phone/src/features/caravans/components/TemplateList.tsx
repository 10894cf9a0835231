import { type CaravanTemplate, layouts, searchTemplates, templateName } from '@caravan/rules';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { Divider } from 'react-native-paper';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { LayoutThumbnail } from './LayoutThumbnail';

export function TemplateList({ onChoose }: { onChoose: (template: CaravanTemplate) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const templates = useMemo(() => searchTemplates(query), [query]);
  return (
    <>
      <SearchField label={t('caravans.templates.search')} value={query} onChangeText={setQuery} />
      <List
        // A new search starts at its first result.
        key={query}
        data={templates}
        keyExtractor={({ id }) => id}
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
            title={templateName(item)}
            detail={`${layouts[item.layout].name[format.language]} · ${format.quantity(item.gvmKg, 'mass', 0)}`}
            aside={<LayoutThumbnail shape={item} />}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
}
