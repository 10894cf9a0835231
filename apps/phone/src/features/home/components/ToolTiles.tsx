import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, space } from '@/theme';

export function ToolTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          aria-label={`${t(`home.tools.${name}.title`)} ${t(`home.tools.${name}.detail`)}`}
          onPress={open}
          style={styles.tile}
        >
          <Icon glyph={icon} tone="accent" />
          <AppText variant="captionStrong" style={styles.title}>
            {t(`home.tools.${name}.title`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // As wide as its title needs, so that large text takes a row of its own.
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1, minWidth: 100 },
});
