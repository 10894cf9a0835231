import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Weight from 'lucide-react-native/icons/weight';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { space, themed } from '@/theme';
import type { TabRoutes } from './routes';

const icons = { Home: House, Load: Weight, Compass, Pitches: MapPin, Diary: BookOpen };

/** VoiceOver has no words for a tab's role, and would not say that it can be pressed. */
const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  isOpen: boolean;
}

const Tab = memo(function Tab({ name, isOpen, navigation }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const tone = isOpen ? 'accent' : 'muted';
  return (
    <Tappable
      role={tabRole}
      aria-selected={isOpen}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isWide && styles.inLine]}
    >
      <Icon glyph={icons[name]} tone={tone} size={22} />
      <AppText
        variant="tab"
        tone={tone}
        maxFontSizeMultiplier={isWide ? 2 : 1.6}
        style={!isWide && styles.label}
      >
        {t(`common.tabs.${name}`)}
      </AppText>
    </Tappable>
  );
});

/** Redraws two tabs at a switch. The library's bar redraws all five, and then for every frame of a fade. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          isOpen={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ surface, border }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: surface,
    borderTopWidth: 1,
    borderColor: border,
  },
  // Equal at the usual text size. With large text each tab takes what its label needs.
  label: { minWidth: 58, paddingHorizontal: 2, textAlign: 'center' },
  tab: { flexGrow: 1, height: 57, alignItems: 'center', justifyContent: 'center', gap: 3 },
  inLine: { height: 47, flexDirection: 'row', gap: space.sm },
}));
