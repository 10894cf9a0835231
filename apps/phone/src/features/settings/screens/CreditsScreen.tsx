import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { GrowingList } from '@/components/GrowingList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { Group, LinkRow } from '../components/Group';
import licences from '../licences.json';

const dataSources = [
  { key: 'osm', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'naturalEarth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  { key: 'geoNames', url: 'https://www.geonames.org/about.html' },
  { key: 'cldr', url: 'https://www.unicode.org/license.txt' },
  { key: 'noaa', url: 'https://www.ncei.noaa.gov/products/world-magnetic-model' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof licences.libraries)[number]>();
  return (
    <Screen scroll={false} title={t('settings.credits.title')}>
      <GrowingList
        header={
          <>
            <Group title={t('settings.credits.data')}>
              {dataSources.map(({ key, url }) => (
                <ListRow
                  key={key}
                  role="link"
                  title={t(`settings.credits.${key}.name`)}
                  detail={t(`settings.credits.${key}.terms`)}
                  aside={<Icon glyph={ExternalLink} tone="muted" />}
                  onPress={() => void Linking.openURL(url)}
                />
              ))}
            </Group>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.software}>
              {t('settings.credits.software')}
            </AppText>
          </>
        }
        rows={licences.libraries.map((library) => (
          <LinkRow
            key={library.name}
            title={library.name}
            detail={library.licence}
            onPress={() => setOpen(library)}
          />
        ))}
      />
      {open && (
        <Sheet title={open.name} subtitle={open.licence} onClose={() => setOpen(undefined)}>
          <AppText variant="caption">
            {open.paragraphs.map((index) => licences.paragraphs[index]).join('\n\n') ||
              t('settings.credits.noText')}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ software: { marginTop: space.lg } });
