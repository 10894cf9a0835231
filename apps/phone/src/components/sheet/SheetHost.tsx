import {
  createContext,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { radius, size, usePalette } from '@/theme';
import { TapShield, useShieldedSpot } from '../TapShield';

/** What the sheet on show tells its host. */
interface Page {
  title: string;
  dirty: boolean;
  requestClose: () => void;
}

export const ShowPageContext = createContext<((page: Page) => void) | undefined>(undefined);

/**
 * The modal around a Sheet. Put one around sheets that lead to each other: they then share it,
 * where iOS would stick on a modal that is presented while another is being dismissed.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const isShielded = useShieldedSpot() !== undefined;
  const reducedMotion = useReducedMotion();
  const [page, showPage] = useState<Page>();
  const modal = useRef<ComponentRef<typeof RBSheet>>(null);
  useLayoutEffect(() => modal.current?.open(), []);
  // The library keeps the first callback that it is given.
  const requestClose = useLatestCallback(() => page?.requestClose());
  const surface = {
    backgroundColor: palette.background,
    paddingBottom: isCramped ? 0 : insets.bottom,
  };

  return (
    <RBSheet
      ref={modal}
      // The library animates a fixed height in JavaScript. This sheet fits its content instead.
      openDuration={0}
      closeDuration={0}
      draggable={!page?.dirty}
      closeOnPressMask={!page?.dirty && !isShielded}
      onClose={requestClose}
      customModalProps={{
        'aria-label': page?.title,
        onRequestClose: requestClose,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: { backgroundColor: palette.scrim, paddingTop: insets.top },
        container: styles.frame,
        draggableIcon: styles.grip,
      }}
    >
      <Animated.View
        style={[
          styles.sheet,
          surface,
          page?.dirty && styles.withoutGrip,
          !reducedMotion && slideIn,
        ]}
      >
        <View style={[styles.top, { backgroundColor: palette.background }]}>
          <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        </View>
        <ShowPageContext value={showPage}>{children}</ShowPageContext>
      </Animated.View>
      <TapShield whole />
    </RBSheet>
  );
}

const slideIn = {
  animationName: { from: { transform: [{ translateY: '100%' }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

const gripHeight = 25;

const styles = StyleSheet.create({
  frame: {
    height: 'auto',
    maxHeight: '92%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: 'transparent',
  },
  sheet: { flexGrow: 1, flexShrink: 1 },
  // The library's grip cannot slide in, so it lies unseen under the handle and takes its drags.
  grip: { height: gripHeight, margin: 0, opacity: 0 },
  withoutGrip: { marginTop: gripHeight },
  top: {
    position: 'absolute',
    top: -gripHeight,
    width: '100%',
    height: 2 * gripHeight,
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 40, height: 5, marginTop: 10, borderRadius: 3 },
});
