import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { useAppSelector } from '@/store';
import type { TabRoutes } from './routes';

/** The store as one tab sees it: always current, but silent while another tab is open. */
function useRestingStore(routeKey: string) {
  const store = useStore();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const [restingStore] = useState(() => ({
    ...store,
    subscribe(onChange: () => void) {
      const stops = [
        navigation.addListener('focus', onChange),
        store.subscribe(() => {
          const { routes, index } = navigation.getState();
          if (routes[index]?.key === routeKey) onChange();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  }));
  return restingStore;
}

/**
 * Keeps a closed tab from holding up the open one. It catches up on edits when it is opened, and
 * if it is not lazy, it is first built in the background.
 */
export function TabPage({ children }: PropsWithChildren) {
  const { key } = useRoute();
  const store = useRestingStore(key);
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const isBuiltAhead = useDeferredValue(
    useAppSelector((state) => state.records.allLoaded),
    false,
  );
  return (
    <View style={[styles.page, !isOpen && styles.closed]}>
      <Provider store={store}>{(isOpen || isBuiltAhead) && children}</Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // A phone detaches a closed tab. A browser would let the keyboard wander into it.
  closed: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
});
