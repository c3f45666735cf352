import { getTicketState, type Ticket } from '@taktline/core';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Banner, Card, Text } from '../../../components/ui';
import { useStyles, useTheme, type Theme } from '../../../theme';
import { InactiveBand } from './InactiveBand';
import { SecurityBand } from './SecurityBand';
import { TicketBarcode } from './TicketBarcode';
import { TicketDetails } from './TicketDetails';

const MAX_LARGE_NAME_LENGTH = 24;

interface TicketCardProps {
  ticket: Ticket;
  nowMs: number;
  isClockRolledBack: boolean;
}

/** Only a revocation hides the barcode: the device's clock can be wrong, and the scanner has its own. */
export function TicketCard({
  ticket,
  nowMs,
  isClockRolledBack,
}: TicketCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const state = getTicketState(ticket, nowMs);
  return (
    <View style={styles.stack}>
      {isClockRolledBack && (
        <Banner
          icon={Clock}
          title={t('tickets.clockWarning')}
          message={t('tickets.clockWarningHint')}
        />
      )}
      <Card style={styles.card}>
        {state === 'valid' ? (
          <SecurityBand ticket={ticket} nowMs={nowMs} />
        ) : (
          <InactiveBand ticket={ticket} state={state} nowMs={nowMs} />
        )}
        <View style={styles.holder}>
          {ticket.revokedAt === null && (
            <TicketBarcode payload={ticket.barcodePayload} />
          )}
          <Text
            size={
              ticket.holderName.length > MAX_LARGE_NAME_LENGTH
                ? 'headline'
                : 'largeTitle'
            }
            weight="bold"
            align="center"
          >
            {ticket.holderName}
          </Text>
        </View>
        <Svg aria-hidden width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
        <TicketDetails ticket={ticket} />
      </Card>
      <TimeZoneNote timeMs={Date.parse(ticket.validTo)} />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    card: { padding: 0, overflow: 'hidden' },
    holder: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.lg },
  });
