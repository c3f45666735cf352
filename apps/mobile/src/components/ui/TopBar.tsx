import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, type ColorName, type Theme } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Like the system's bars, the top bar and the tab bar scale less than content. */
export const MAX_BAR_FONT_SCALE = 1.2;

export interface TopBarProps {
  title: string;
  titleColor?: ColorName;
  /** Without it, the bar has the large title of a tab's first screen. */
  onBack?(): void;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function TopBar({ title, titleColor, onBack, actions }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {onBack && (
        <View style={styles.back}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        </View>
      )}
      <Text
        role="heading"
        size={onBack ? 'headline' : 'largeTitle'}
        weight="bold"
        color={titleColor}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={onBack ? styles.centeredTitle : styles.largeTitle}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingHorizontal: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    // Equal side widths center the title; a long title first takes the space after the back button.
    back: {
      flexDirection: 'row',
      flexGrow: 100,
      maxWidth: 2 * sizes.touchTarget,
    },
    actions: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      minWidth: 2 * sizes.touchTarget,
    },
    centeredTitle: { flexGrow: 1, textAlign: 'center' },
    largeTitle: { flex: 1, paddingLeft: spacing.md },
  });
