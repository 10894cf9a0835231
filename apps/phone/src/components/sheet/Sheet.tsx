import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, usePalette } from '@/theme';
import { useHasPainted } from '../AfterFirstPaint';
import { AppText } from '../AppText';
import { confirmDiscard } from '../form/discard';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Unsaved input: closing asks first. */
  dirty?: boolean;
  /** Takes most of the screen and leaves scrolling to the content, as for a List. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. Show one at a time: iOS cannot present two side by side. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty = false,
  tall = false,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  useEffect(() => sheet.current?.open(), []);

  // The tap is answered first. A sheet that fits its content shows only once it has it.
  const isFilled = useHasPainted();

  const requestClose = () => {
    if (dirty) void confirmDiscard().then((agreed) => agreed && onClose());
    else onClose();
  };
  const handle = [styles.handle, { backgroundColor: palette.outline }];

  return (
    <RBSheet
      ref={sheet}
      // The library animates a fixed height in JavaScript. This sheet fits its content instead.
      openDuration={0}
      closeDuration={0}
      draggable={!dirty}
      closeOnPressMask={!dirty}
      onClose={onClose}
      customModalProps={{
        'aria-label': title,
        onRequestClose: requestClose,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: { backgroundColor: palette.scrim, paddingTop: insets.top },
        container: [
          styles.sheet,
          {
            height: tall ? '92%' : 'auto',
            opacity: tall || isFilled ? 1 : 0,
            backgroundColor: palette.background,
            paddingBottom: isCramped ? 0 : insets.bottom,
          },
        ],
        draggableIcon: handle,
      }}
    >
      {dirty && <View style={[handle, styles.fixedHandle]} />}
      <Row style={[styles.header, isCramped && styles.hidden]}>
        <View style={styles.fill}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
      </Row>
      {tall ? (
        <View style={[styles.content, styles.fill]}>{isFilled && children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {isFilled && children}
        </ScrollView>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    maxHeight: '92%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 40, height: 5, borderRadius: 3, margin: 10 },
  fixedHandle: { alignSelf: 'center' },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  hidden: { display: 'none' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
