import X from 'lucide-react-native/icons/x';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { AppText } from '../AppText';
import { confirmDiscard } from '../form/discard';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { SheetHost, ShowPageContext } from './SheetHost';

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

/** Open while it is mounted. Sheets that lead to each other go inside one SheetHost. */
export function Sheet(props: Props) {
  const page = <SheetPage {...props} />;
  return useContext(ShowPageContext) ? page : <SheetHost>{page}</SheetHost>;
}

function SheetPage({
  title,
  subtitle,
  onClose,
  dirty = false,
  tall = false,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { height } = useWindowDimensions();
  const showPage = useContext(ShowPageContext);
  const requestClose = useLatestCallback(() => {
    if (dirty) void confirmDiscard().then((agreed) => agreed && onClose());
    else onClose();
  });
  useLayoutEffect(
    () => showPage?.({ title, dirty, requestClose }),
    [showPage, title, dirty, requestClose],
  );

  return (
    // A sheet that the content opens lies above this one.
    <ShowPageContext value={undefined}>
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
        <View testID="content" style={[styles.content, { height, flexShrink: 1 }]}>
          {children}
        </View>
      ) : (
        <ScrollView
          testID="content"
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </ShowPageContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  hidden: { display: 'none' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
