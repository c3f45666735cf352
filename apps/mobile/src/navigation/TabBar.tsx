import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable } from '../components/ui';
import { useStyles, type Theme } from '../theme';
import { TAB_ROOT_SCREENS } from './screens';
import type { TabRootName } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function selectTab(index: number) {
    const route = state.routes[index];
    if (route) {
      // The focused tab's stack returns to its first screen on this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TAB_ROOT_SCREENS).map(([name, { icon }], index) => {
        const label = t(`tabs.${name as TabRootName}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} isActive={isSelected} />
            <Text
              size="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.sm,
      paddingBottom: 6,
    },
    // A long label may extend into the space beside its shorter neighbors.
    label: {
      width: '140%',
      maxWidth: '140%',
      textAlign: 'center',
      pointerEvents: 'none',
    },
  });
