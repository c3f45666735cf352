import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../theme';
import { ErrorText } from './ErrorText';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A sheet provides the input component that keeps it above the keyboard. */
export const InputComponentContext =
  createContext<ComponentType<TextInputProps>>(TextInput);

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconComponent;
  /** A control inside the field, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const Input = useContext(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text size="label" weight="medium" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={theme.colors.textSecondary}
          keyboardAppearance={theme.name}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text size="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, fonts, radius, spacing, typography }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      // The field's border is the focus indicator.
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
    },
  });
