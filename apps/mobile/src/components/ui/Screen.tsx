import { useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles, useTheme, type Theme } from '../../theme';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** A panel under the top bar. */
  header?: ReactNode;
  /** A fixed panel above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass `false` for a list or a map, which then fills the body without padding. */
  isScrollable?: boolean;
  /** Scrolls to the end once, when the content first changes size while this is true. */
  startsAtEnd?: boolean;
}

/** Owns the safe-area insets and keyboard avoidance of every screen. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  startsAtEnd,
  ...topBarProps
}: ScreenProps) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // With large text, a fixed header would leave little room for the content.
  const isHeaderFixed = !useIsLargeText() || !isScrollable;
  const headerPanel = header ? (
    <View style={[styles.header, !isHeaderFixed && styles.scrollingHeader]}>
      {header}
    </View>
  ) : null;
  const hasBody = useHasPainted();
  const body = hasBody && children;
  const bodyInset = footer ? 0 : insets.bottom;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledToEndRef = useRef(false);

  function handleContentSizeChange() {
    if (hasBody && startsAtEnd && !hasScrolledToEndRef.current) {
      hasScrolledToEndRef.current = true;
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window, so both platforms need padding.
      behavior="padding"
      aria-busy={!hasBody}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <TopBar {...topBarProps} />
      {isHeaderFixed && headerPanel}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          onContentSizeChange={handleContentSizeChange}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + bodyInset },
          ]}
        >
          {!isHeaderFixed && headerPanel}
          {body}
        </ScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: bodyInset }]}>{body}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(spacing.md, insets.bottom) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }: Theme) => {
  const padding = {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  };
  const panel = { ...padding, gap: spacing.sm, borderColor: colors.border };
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.card },
    header: { ...panel, borderBottomWidth: 1 },
    scrollingHeader: {
      marginTop: -spacing.md,
      marginHorizontal: -spacing.lg,
      backgroundColor: colors.card,
    },
    body: { flex: 1, backgroundColor: colors.background },
    content: { ...padding, gap: spacing.md },
    footer: { ...panel, borderTopWidth: 1 },
  });
};
