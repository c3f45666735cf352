import type { Alert } from '@taktline/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, LineBadge, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import { describeLine, joinLabels } from '../../../utils/transitLabels';
import { describePeriod, listRemainingPeriods } from '../utils/alertPeriods';

const MAX_LINE_COUNT = 6;

export const ALERT_STATUS_ICONS = {
  current: TriangleAlert,
  upcoming: CalendarClock,
  ended: CalendarClock,
};

interface AlertCardProps {
  alert: Alert;
  nowMs: number;
  onPress(): void;
}

export function AlertCard({ alert, nowMs, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const [period, ...laterPeriods] = listRemainingPeriods(alert, nowMs);
  const validity = joinLabels(
    [
      period && describePeriod(t, formatter, period, nowMs),
      laterPeriods.length > 0 &&
        t('disruptions.morePeriods', { count: laterPeriods.length }),
    ],
    ' · ',
  );
  const lines = alert.lines.slice(0, MAX_LINE_COUNT);
  const hiddenLineCount = alert.lines.length - lines.length;
  const color = alert.status === 'current' ? 'warning' : 'textSecondary';

  return (
    <Card
      accessibilityLabel={joinLabels([
        alert.header,
        ...lines.map(line => describeLine(t, line)),
        validity,
      ])}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.content}>
        {lines.length > 0 && (
          <Row gap="xs" canWrap>
            {lines.map(line => (
              <LineBadge key={line.lineId} line={line} />
            ))}
            {hiddenLineCount > 0 && (
              <Text size="label" weight="semibold" color="textSecondary">
                +{hiddenLineCount}
              </Text>
            )}
          </Row>
        )}
        <Text weight="semibold">{alert.header}</Text>
        <Row gap="xs">
          <Icon
            icon={ALERT_STATUS_ICONS[alert.status]}
            size={14}
            color={color}
          />
          <Text size="label" color={color}>
            {validity}
          </Text>
        </Row>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginBottom: spacing.sm,
    },
    content: { flex: 1, gap: spacing.sm },
  });
