import { transparentize } from 'color2k';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, Text } from '../../../components/ui';
import { useStyles, useTheme, type Theme } from '../../../theme';

interface MapFrameProps {
  /** Accessibility label of the map. */
  label: string;
  /** The map or document; null while it loads. */
  children: ReactNode;
  notice?: ReactNode;
  /** Floating buttons, stacked in the bottom right corner. */
  controls?: ReactNode;
  attribution?: string;
}

export function MapFrame({
  label,
  children,
  notice,
  controls,
  attribution,
}: MapFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      {children ? (
        <View
          accessible
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      {notice ? <View style={styles.notice}>{notice}</View> : null}
      <View style={styles.controls}>{controls}</View>
      {attribution ? (
        <View style={styles.attribution}>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.attributionText}
          >
            {attribution}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    notice: { padding: spacing.md, pointerEvents: 'box-none' },
    controls: {
      marginTop: 'auto',
      alignItems: 'flex-end',
      gap: spacing.sm,
      padding: spacing.md,
      pointerEvents: 'box-none',
    },
    attribution: {
      alignSelf: 'flex-end',
      paddingHorizontal: spacing.sm,
      borderTopLeftRadius: radius.badge,
      backgroundColor: transparentize(colors.card, 0.15),
      pointerEvents: 'none',
    },
    attributionText: { fontSize: 10, lineHeight: 16 },
  });
