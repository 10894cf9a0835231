import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';

export function ToolTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const tileSize = { flexBasis: useIsWide() ? '22%' : '40%', minWidth: 130 * fontScale } as const;
  const tools = [
    { name: 'load', icon: Weight, open: () => navigation.navigate('Tabs', { screen: 'Load' }) },
    { name: 'sun', icon: Sun, open: () => navigation.navigate('Tabs', { screen: 'Compass' }) },
    {
      name: 'pitches',
      icon: MapPin,
      open: () => navigation.navigate('Tabs', { screen: 'Pitches' }),
    },
    { name: 'checklists', icon: ListChecks, open: () => navigation.navigate('Checklists') },
    { name: 'level', icon: Ruler, open: () => navigation.navigate('Level') },
    { name: 'satellite', icon: SatelliteDish, open: () => navigation.navigate('Satellite') },
    { name: 'maintenance', icon: Wrench, open: () => navigation.navigate('Maintenance') },
    { name: 'diary', icon: BookOpen, open: () => navigation.navigate('Tabs', { screen: 'Diary' }) },
  ] as const;

  return (
    <View style={styles.tiles}>
      {tools.map(({ name, icon, open }) => (
        <Card
          key={name}

          onPress={open}
          style={[styles.tile, tileSize]}
        >
          <Icon glyph={icon} tone="accent" size={24} />
          <View>
            <AppText variant="strong">{t(`home.tools.${name}.title`)}</AppText>
            <AppText variant="caption" tone="muted">
              {t(`home.tools.${name}.detail`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, padding: space.md },
});
