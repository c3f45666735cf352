import type { Alert } from '@taktline/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import {
  Badge,
  Card,
  LineBadge,
  ListRow,
  Row,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import { describeLine, joinLabels } from '../../../utils/transitLabels';
import { describePeriod, listRemainingPeriods } from '../utils/alertPeriods';
import { ALERT_STATUS_ICONS } from './AlertCard';

const MAX_PERIOD_COUNT = 7;

interface AlertDetailsProps {
  alert: Alert;
  nowMs: number;
  onOpenStop(stopId: string): void;
}

export function AlertDetails({ alert, nowMs, onOpenStop }: AlertDetailsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { header, description, lines, stops, status } = alert;
  const periods = listRemainingPeriods(alert, nowMs);
  return (
    <>
      <Card style={styles.card}>
        <Row>
          <Badge
            label={t(`disruptions.${status}`)}
            icon={ALERT_STATUS_ICONS[status]}
            tone={status === 'current' ? 'warning' : 'neutral'}
          />
        </Row>
        <Text role="heading" size="title" weight="bold">
          {header}
        </Text>
        {description !== '' && <Text selectable>{description}</Text>}
      </Card>

      <SectionHeader title={t('disruptions.validity')} />
      <Card style={styles.card}>
        {periods.slice(0, MAX_PERIOD_COUNT).map((period, index) => (
          <Text key={index} weight="medium">
            {describePeriod(t, formatter, period, nowMs)}
          </Text>
        ))}
        {periods.length > MAX_PERIOD_COUNT && (
          <Text color="textSecondary">
            {t('disruptions.morePeriods', {
              count: periods.length - MAX_PERIOD_COUNT,
            })}
          </Text>
        )}
        <TimeZoneNote timeMs={nowMs} />
      </Card>

      {lines.length > 0 && (
        <>
          <SectionHeader title={t('disruptions.affectedLines')} />
          <Card>
            <Row
              accessible
              role="group"
              aria-label={joinLabels(lines.map(line => describeLine(t, line)))}
              gap="xs"
              canWrap
            >
              {lines.map(line => (
                <LineBadge key={line.lineId} line={line} />
              ))}
            </Row>
          </Card>
        </>
      )}

      {stops.length > 0 && (
        <>
          <SectionHeader title={t('disruptions.affectedStops')} />
          <Card isList>
            {stops.map(stop => (
              <ListRow
                key={stop.id}
                icon={MapPin}
                title={stop.name}
                hasChevron
                onPress={() => onOpenStop(stop.id)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ card: { gap: spacing.sm } });
