import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isActive?: boolean;
  isFilled?: boolean;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  size = 20,
  color = 'text',
  isActive,
  isFilled,
}: IconProps) {
  const { colors, iconStroke } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={isActive ? iconStroke.active : iconStroke.regular}
      />
    </View>
  );
});
