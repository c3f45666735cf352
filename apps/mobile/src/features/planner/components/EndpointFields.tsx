import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { useStyles, type Theme } from '../../../theme';
import {
  getEndpointName,
  type JourneyEndpoint,
} from '../../../utils/journeyEndpoint';

const MARKER_SIZE = 18;

export type EndpointField = 'from' | 'to';

export interface EndpointFieldsProps {
  from: JourneyEndpoint | null;
  to: JourneyEndpoint | null;
  onEditEndpoint(field: EndpointField): void;
  onSwapEndpoints(): void;
}

interface EndpointRowProps {
  field: EndpointField;
  endpoint: JourneyEndpoint | null;
  onPress(field: EndpointField): void;
}

function EndpointRow({ field, endpoint, onPress }: EndpointRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`planner.${field}`);
  const name = endpoint
    ? getEndpointName(t, endpoint)
    : t(`planner.placeholders.${field}`);
  const nameColor = endpoint?.type === 'currentLocation' ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={`${label}: ${name}`}
      onPress={() => onPress(field)}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View style={[styles.connector, field === 'from' && styles.hidden]} />
        <View style={[styles.marker, field === 'to' && styles.filledMarker]} />
        <View style={[styles.connector, field === 'to' && styles.hidden]} />
      </View>
      <View style={styles.column}>
        <View style={styles.texts}>
          <Text size="caption" color="textSecondary">
            {label}
          </Text>
          <Text
            weight={endpoint ? 'bold' : 'medium'}
            color={endpoint ? nameColor : 'textSecondary'}
          >
            {name}
          </Text>
        </View>
        {field === 'from' && <Divider />}
      </View>
    </Touchable>
  );
}

export function EndpointFields({
  from,
  to,
  onEditEndpoint,
  onSwapEndpoints,
}: EndpointFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row>
      <View style={styles.column}>
        <EndpointRow field="from" endpoint={from} onPress={onEditEndpoint} />
        <EndpointRow field="to" endpoint={to} onPress={onEditEndpoint} />
      </View>
      <IconButton
        icon={ArrowUpDown}
        variant="neutral"
        label={t('planner.swap')}
        onPress={onSwapEndpoints}
      />
    </Row>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    column: { flex: 1 },
    row: { flexDirection: 'row', gap: 14 },
    texts: { gap: 1, paddingVertical: spacing.md },
    rail: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    hidden: { opacity: 0 },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 2,
      borderColor: colors.primaryFill,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
    filledMarker: { backgroundColor: colors.primaryFill },
  });
