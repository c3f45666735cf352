import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';

// The library's own parts announce themselves to screen readers in English.

export function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles(createStyles).backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles(createStyles).background]} />;
}

export function SheetHandle() {
  return <View style={useStyles(createStyles).handle} />;
}

const createStyles = ({ colors, floatingShadow, radius, spacing }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: floatingShadow,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.borderStrong,
    },
  });
