import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Text, Touchable, type LabeledAction } from '../ui';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
/** The footer's button then has two lines. */
const LARGE_TEXT_BOTTOM_OFFSET = 136;

interface ToastContent {
  message: string;
  action?: LabeledAction;
}

export function showToast(message: string, action?: LabeledAction) {
  Toast.show({
    type: 'message',
    props: { message, action } satisfies ToastContent,
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

function ToastCard({ message, action }: ToastContent) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View role="status" style={styles.card}>
      <Text
        size="label"
        weight="medium"
        color="onFill"
        style={[styles.message, isLargeText && styles.fullWidth]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text size="label" weight="bold" color="toastAction" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const footerOffset = useIsLargeText()
    ? LARGE_TEXT_BOTTOM_OFFSET
    : BOTTOM_OFFSET;
  const keyboardOffset = useKeyboardHeight() + spacing.sm;
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      // The library avoids the keyboard only on iOS.
      avoidKeyboard={false}
      bottomOffset={insets.bottom + Math.max(footerOffset, keyboardOffset)}
    />
  );
}

const createStyles = ({ colors, floatingShadow, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      alignSelf: 'stretch',
      columnGap: spacing.md,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.toast,
      boxShadow: floatingShadow,
    },
    message: { flexGrow: 1, flexBasis: 0, paddingVertical: 14 },
    fullWidth: { flexBasis: '100%' },
    action: { justifyContent: 'center', paddingVertical: spacing.sm },
  });
