import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { AlignSheet } from './AlignSheet';
import { DialCorners, type DialCornersProps } from './DialCorners';
import { NorthNote } from './NorthNote';
import { useIsSideBySide } from './useIsSideBySide';

/** What stands above and below the dial at the usual size of text, in points. */
const heights = { header: 66, choice: 52, headline: 82, footer: 62, tabBar: 58 };
/** Below this, the dial keeps its size and what follows it has to be scrolled to. */
const SMALL_DIAL = 240;
const SMALLEST_DIAL = 190;

/** Right on the first frame, unless words have wrapped: then `measuredRoom` keeps the dial whole. */
function useDialSize(isWide: boolean, detailsHeight: number, measuredRoom?: number): number {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const across = width - left - right - 2 * space.lg;
  const down = height - top - bottom - heights.header - (isTab ? heights.tabBar : 0);
  if (isWide) return Math.min((across - space.xl) / 2, down - space.sm, 620);
  const room = down - heights.choice - heights.headline - heights.footer;
  const wanted = Math.min(across, Math.max(SMALL_DIAL, room - detailsHeight), 560);
  return Math.min(wanted, Math.max(SMALLEST_DIAL, Math.floor(measuredRoom ?? room)));
}

interface Props extends DialCornersProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  /** One row, above the headline. */
  choice: ReactNode;
  headline: ReactNode;
  dial: (size: number) => ReactNode;
  /** How much of the children should show with no scrolling. The dial gives way to it. */
  detailsHeight: number;
  buttons: ReactNode;
  children: ReactNode;
}

/** The layout of every screen with a dial: one column, or the dial beside the rest. */
export function DialScreen(props: Props) {
  const { title, subtitle, actions, choice, headline, dial, detailsHeight, children } = props;
  const { compass, position, stepDeg, onTurned } = props;
  const isWide = useIsSideBySide();
  // Not kept by the corners, which are mounted anew when the screen turns.
  const [isAligning, setAligning] = useState(false);
  const [viewHeight, setViewHeight] = useState(0);
  const [wordsHeight, setWordsHeight] = useState(0);
  const room = viewHeight && wordsHeight ? viewHeight - wordsHeight - space.sm : undefined;
  const size = useDialSize(isWide, detailsHeight, room);
  const stage = (
    <View>
      {dial(size)}
      <DialCorners
        {...{ compass, position, stepDeg, onTurned }}
        onAlign={() => setAligning(true)}
      />
    </View>
  );
  const buttons = <Row style={styles.buttons}>{props.buttons}</Row>;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={actions}
      wide={isWide}
      scroll={false}
      footer={!isWide && buttons}
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView tabIndex={0} style={styles.column}>
            {stage}
          </ScrollView>
        )}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.column}
          contentContainerStyle={styles.content}
          onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        >
          <View
            style={styles.words}
            onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}
          >
            {choice}
            {headline}
          </View>
          {isWide ? buttons : stage}
          {children}
          <NorthNote position={position} />
        </ScrollView>
      </View>
      {isAligning && (
        <AlignSheet compass={compass} position={position} onClose={() => setAligning(false)} />
      )}
    </Screen>
  );
}

/** For each of the `buttons`, so that they share the width. */
export const dialButton = { compact: true, style: { flex: 1 } };

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
  content: { gap: space.sm, paddingBottom: space.md },
  words: { gap: space.sm },
  buttons: { alignItems: 'stretch' },
});
