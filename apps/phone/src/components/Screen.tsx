import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useTranslation } from '@/hooks/useTranslation';
import { size, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  /** Small buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action, which stays in reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself, as a List does. */
  scroll?: boolean;
  /** Uses a tablet's whole width instead of one readable column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({ title, subtitle, actions, footer, scroll = true, wide, children }: Props) {
  const { t } = useTranslation();
  const { background } = usePalette();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const column = [styles.column, !wide && styles.readable];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: background }]}>
      <View style={[styles.fill, safeArea]}>
        <Row style={[column, styles.header, isCramped && styles.hidden]}>
          {!isTab && navigation?.canGoBack() && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.fill}>
            <AppText variant="title" role="heading" numberOfLines={isTab ? 2 : 3}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </Row>
        {scroll ? (
          <ScrollView
            testID="content"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, styles.scrolling]}
          >
            {children}
          </ScrollView>
        ) : (
          <View testID="content" style={[column, styles.content, styles.fill]}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.column, styles.readable, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  readable: { maxWidth: size.column },
  header: { paddingTop: space.md, paddingBottom: space.sm, minHeight: 64 },
  hidden: { display: 'none' },
  content: { gap: space.md },
  scrolling: { flexGrow: 1, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingVertical: space.sm },
});
