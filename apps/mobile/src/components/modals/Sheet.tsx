import {
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useStyles, useTheme, type Theme } from '../../theme';
import { IconButton, InputComponentContext, Row, Text } from '../ui';
import { SheetRegistrationContext } from './SheetHost';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { hideToast } from './toast';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the rider closes the sheet; it must set `isOpen` to false. */
  onClose(): void;
  /** Rendered in a portal outside the navigator, and unmounted while closed. */
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { spacing, transitionMs } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const registerSheet = useRequiredContext(
    SheetRegistrationContext,
    'SheetRegistrationContext',
  );
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const animationConfig = useMemo(
    () => ({ duration: transitionMs }),
    [transitionMs],
  );
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const modal = modalRef.current;
    const unregisterSheet = registerSheet();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () =>
            handleBackPress(),
          )
        : null;
    isPresentedRef.current = true;
    // A toast or the screen's keyboard would cover the sheet.
    hideToast();
    Keyboard.dismiss();
    modal?.present();
    return () => {
      unregisterSheet();
      backSubscription?.remove();
      // After a second `dismiss`, the library ignores the next `present`.
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen, registerSheet]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfig}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row isSpread style={styles.header}>
            <Text role="heading" size="title" weight="bold">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          <InputComponentContext value={BottomSheetTextInput}>
            {children}
          </InputComponentContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    header: { marginRight: -spacing.sm, marginBottom: -spacing.xs },
  });
