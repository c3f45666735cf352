import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '../../theme';
import { Button, ErrorText, Text } from '../ui';

interface ConfirmationModalProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown above the buttons, because the modal covers toasts. */
  error?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationModal({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmationModalProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.dialog,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <Text role="heading" size="title" weight="bold">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          {error ? <ErrorText>{error}</ErrorText> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const createStyles = ({ colors, floatingShadow, radius, spacing }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
    },
    dialog: {
      gap: spacing.sm,
      width: '100%',
      maxWidth: 400,
      padding: spacing.xl,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: floatingShadow,
    },
    message: { marginBottom: spacing.md },
  });
