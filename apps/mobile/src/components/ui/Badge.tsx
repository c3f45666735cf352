import { View } from 'react-native';
import { TONES, useStyles, useTheme, type Tone } from '../../theme';
import { createStyles } from './Badge.styles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} isActive />}
      <Text size="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}
