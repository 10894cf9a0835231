import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';
import { useIsTight } from '../hooks/useIsTight';

interface Props {
  notes: ReactNode;
  panel: ReactNode;
  plan: ReactNode;
  tray: (isColumn: boolean) => ReactNode;
  advice: ReactNode;
  /** Shown only where it takes no room from the plan. */
  balance: ReactNode;
}

const tabletHeight = 600;

/** Places the parts of the planner for a phone or a tablet, upright or on its side. */
export function WorkbenchLayout({ notes, panel, plan, tray, advice, balance }: Props) {
  const isWide = useIsWide();
  const isTight = useIsTight();
  const { width, height } = useWindowDimensions();
  const scrolling = { alwaysBounceVertical: false, contentContainerStyle: styles.stack };

  if (!isWide) {
    // Where not everything fits, the answer comes first.
    return (
      <ScrollView
        {...scrolling}
        testID="workbench"
        style={styles.bleeding}
        contentContainerStyle={[styles.stack, styles.inset]}
      >
        {notes}
        {panel}
        {isTight && advice}
        {plan}
        <View style={styles.toEdge}>{tray(false)}</View>
        {isTight ? balance : advice}
      </ScrollView>
    );
  }

  const planColumn = (
    <ScrollView {...scrolling} style={styles.fill}>
      {plan}
    </ScrollView>
  );
  if (height > width) {
    return (
      <View style={[styles.fill, styles.stack]}>
        {notes}
        <View style={styles.columns}>
          <View style={styles.fill}>{panel}</View>
          <View style={[styles.fill, styles.stack]}>
            {advice}
            {balance}
          </View>
        </View>
        <View style={[styles.fill, styles.columns]}>
          {planColumn}
          <View style={styles.list}>{tray(true)}</View>
        </View>
      </View>
    );
  }

  const isTablet = height >= tabletHeight;
  const Side = isTablet ? View : ScrollView;
  return (
    <View style={[styles.fill, styles.columns]}>
      {planColumn}
      <Side style={styles.side}>
        <View style={styles.stack}>
          {notes}
          {panel}
          {advice}
          {balance}
          {tray(isTablet)}
        </View>
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { flexGrow: 1, gap: space.sm, paddingBottom: space.sm },
  bleeding: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  toEdge: { marginRight: -space.lg },
  columns: { flexDirection: 'row', gap: space.lg },
  list: { width: 260 },
  side: { flexGrow: 0, width: '46%', minWidth: 358, maxWidth: 480 },
});
