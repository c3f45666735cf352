import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Pressable,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { usePlatform } from '../../../platform/usePlatform';
import { THEMES } from '../../../theme';

const MAX_INLINE_SIZE = 340;
/** The screen's and the card's padding and the white margin, on both sides. */
const INLINE_INSET = 88;
// Scanners need black on white in both themes.
const { colors, radius, spacing } = THEMES.light;

export const TicketBarcode = memo(function TicketBarcodeButton({
  payload,
}: {
  payload: string;
}) {
  const { t } = useTranslation();
  const { BarcodeView } = usePlatform().components;
  const { width, height } = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const closeFullScreen = () => setIsFullScreen(false);
  return (
    <>
      <Touchable
        aria-label={t('tickets.barcode')}
        accessibilityHint={t('tickets.enlargeHint')}
        onPress={() => setIsFullScreen(true)}
        style={styles.inline}
      >
        <BarcodeView
          value={payload}
          size={Math.min(width - INLINE_INSET, MAX_INLINE_SIZE)}
        />
      </Touchable>
      <Modal
        visible={isFullScreen}
        aria-label={t('tickets.barcode')}
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={closeFullScreen}
      >
        <StatusBar barStyle="dark-content" />
        <Pressable
          role="button"
          aria-label={t('tickets.closeBarcode')}
          onPress={closeFullScreen}
          style={styles.fullScreen}
        >
          <BarcodeView
            value={payload}
            size={Math.min(width, height) - 2 * spacing.md}
          />
          <Text size="label" style={styles.hint}>
            {t('tickets.tapToClose')}
          </Text>
        </Pressable>
      </Modal>
    </>
  );
});

const styles = StyleSheet.create({
  inline: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  fullScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.card,
  },
  hint: { color: colors.textSecondary },
});
