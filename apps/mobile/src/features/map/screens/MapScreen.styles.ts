import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, floatingShadow, radius }: Theme) =>
  StyleSheet.create({
    controls: { pointerEvents: 'box-none' },
    layerSwitch: {
      flexShrink: 1,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.card,
      boxShadow: floatingShadow,
    },
  });
