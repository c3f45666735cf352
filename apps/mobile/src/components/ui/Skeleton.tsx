import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Card } from './Card';

/** A response faster than this never shows a skeleton. */
const APPEAR_DELAY_MS = 200;
const LINE_WIDTHS = ['45%', '90%', '65%'] as const;

interface SkeletonProps {
  cardCount?: number;
  /** Text lines per card. */
  lineCount?: number;
}

export function Skeleton({ cardCount = 3, lineCount = 3 }: SkeletonProps) {
  const { t } = useTranslation();
  const { transitionMs } = useTheme();
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withDelay(
      APPEAR_DELAY_MS,
      withTiming(1, { duration: transitionMs }),
      ReduceMotion.Never,
    );
  }, [opacity, transitionMs]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, fadeStyle]}
    >
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex} style={styles.stack}>
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <View
              key={lineIndex}
              style={[
                styles.line,
                { width: LINE_WIDTHS[lineIndex % LINE_WIDTHS.length] },
              ]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    line: {
      height: 20,
      borderRadius: radius.badge,
      backgroundColor: colors.control,
    },
  });
