import type { StationPlatform } from '@taktline/core';
import Accessibility from 'lucide-react-native/icons/accessibility';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, LineBadge, Row, Text, Touchable } from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';
import {
  describeLine,
  describePlatform,
  joinLabels,
} from '../../../utils/transitLabels';
import { getPrimaryMode } from '../utils/getPrimaryMode';
import { describeStepFree } from '../utils/stationLabels';

interface PlatformRowProps {
  platform: StationPlatform;
  /** Such as "You arrive here". */
  transferLabel: string | null;
  isSelected: boolean;
  onPress(): void;
}

export function PlatformRow({
  platform: { platform, lines, stepFree },
  transferLabel,
  isSelected,
  onPress,
}: PlatformRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const mode =
    lines.length > 0 ? getPrimaryMode(lines.map(line => line.mode)) : 'tram';
  const title = describePlatform(t, mode, { platform, plannedPlatform: null });
  const stepFreeLabel = describeStepFree(t, stepFree);
  const arrivalsOnlyLabel = lines.length === 0 && t('map.arrivalsOnly');
  const describeDestinations = (destinations: string[]) =>
    t('map.towards', { destination: destinations.join(' / ') });
  return (
    <Touchable
      aria-label={joinLabels([
        title,
        transferLabel,
        ...lines.map(
          line =>
            `${describeLine(t, line)} ${describeDestinations(line.destinations)}`,
        ),
        arrivalsOnlyLabel,
        stepFreeLabel,
      ])}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {(title || stepFreeLabel || transferLabel) && (
        <Row canWrap>
          {title && <Text weight="semibold">{title}</Text>}
          {transferLabel && <Badge label={transferLabel} tone="primary" />}
          {stepFreeLabel && (
            <Badge
              label={stepFreeLabel}
              tone={stepFree ? 'neutral' : 'warning'}
              icon={stepFree ? Accessibility : undefined}
            />
          )}
        </Row>
      )}
      {lines.map(line => (
        <Row key={line.lineId}>
          <LineBadge line={line} />
          <Text size="label">{describeDestinations(line.destinations)}</Text>
        </Row>
      ))}
      {arrivalsOnlyLabel && (
        <Text size="label" color="textSecondary">
          {arrivalsOnlyLabel}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    selected: { backgroundColor: colors.primaryTint },
  });
