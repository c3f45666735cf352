import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { describeCoverage } from '../utils/fareLabels';
import type { JourneyFare } from '../utils/journeyFare';
import { getCoverageAppearance } from './getCoverageAppearance';

export function FareHint({ fare }: { fare: JourneyFare }) {
  const { t } = useTranslation();
  const { formatDuration, formatPrice } = useFormatter();
  const { describeZones } = useTicketLabels();
  const coverageLabel = describeCoverage(t, fare, formatDuration);
  if (coverageLabel) {
    return (
      <Row style={styles.hint}>
        <Badge label={coverageLabel} {...getCoverageAppearance(fare)} />
      </Row>
    );
  }
  return fare.priceCents === null ? null : (
    <Row style={styles.hint}>
      <Text size="caption" color="textSecondary">
        {describeZones(fare.trip.zones)}
      </Text>
      <Text size="label" weight="bold" isTabular>
        {formatPrice(fare.priceCents)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { marginLeft: 'auto' } });
