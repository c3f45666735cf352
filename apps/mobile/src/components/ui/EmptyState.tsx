import { StyleSheet, View } from 'react-native';
import { TONES, useStyles, type Theme, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} size={28} color={TONES[tone].foreground} />
      </View>
      <Text role="heading" size="headline" weight="bold" align="center">
        {title}
      </Text>
      {message ? (
        <Text size="label" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} variant="tinted" isCompact style={styles.action} />
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxl,
    },
    iconFrame: {
      alignSelf: 'center',
      marginBottom: spacing.xs,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    action: {
      alignSelf: 'center',
      marginTop: spacing.sm,
      paddingHorizontal: spacing.xl,
    },
  });
