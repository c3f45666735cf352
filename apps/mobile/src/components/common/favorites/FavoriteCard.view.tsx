import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Favorite } from '../../../store/favoritesStore';
import { useStyles, type Theme } from '../../../theme';
import { describeCountdown, getCountdown } from '../../../utils/countdown';
import type { DataStatus } from '../../../utils/dataStatus';
import { getFavoriteDetail, getFavoriteName } from '../../../utils/favorites';
import type { NextDeparture } from '../../../utils/nextDeparture';
import { describeLine, joinLabels } from '../../../utils/transitLabels';
import { Card, LineBadge, Row, Text } from '../../ui';
import { CountdownLabel } from '../CountdownLabel';

const MAX_CARD_WIDTH = 190;

interface FavoriteCardViewProps {
  favorite: Favorite;
  departure: NextDeparture | undefined;
  status: DataStatus;
  nowMs: number;
  onPress(): void;
}

export function FavoriteCardView({
  favorite,
  departure,
  status,
  nowMs,
  onPress,
}: FavoriteCardViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const name = getFavoriteName(t, favorite);
  const detail = getFavoriteDetail(t, favorite) ?? t('tabs.Departures');
  // The card has no room for an age, so it shows no cached time.
  const next = status.isCurrent &&
    departure && {
      line: departure,
      ...getCountdown(departure.planned, departure.realtime, nowMs),
    };
  const day =
    next &&
    next.minutes === null &&
    !formatter.isSameDay(next.time.timeMs, nowMs) &&
    formatter.formatDay(next.time.timeMs, nowMs);
  const fallbackText = t(
    status.errorCode === NO_CONNECTION
      ? 'favorites.offline'
      : 'favorites.showTimes',
  );
  const spokenDeparture = next
    ? t('favorites.nextDeparture', {
        line: describeLine(t, next.line),
        time: joinLabels([day, describeCountdown(t, formatter, next, true)]),
      })
    : fallbackText;

  return (
    <Card
      accessibilityLabel={joinLabels([name, detail, spokenDeparture])}
      onPress={onPress}
      style={[styles.card, { maxWidth: MAX_CARD_WIDTH * fontScale }]}
    >
      <View>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {favorite.label === '' && (
          <Text size="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Row canWrap style={styles.departure}>
        {next && <LineBadge line={next.line} />}
        {next && <CountdownLabel countdown={next} size="label" />}
        {(!next || day !== false) && (
          <Text size="label" color="textSecondary">
            {next ? day : fallbackText}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      justifyContent: 'space-between',
      gap: spacing.sm,
      minWidth: 142,
      padding: spacing.md,
    },
    // The height of a line badge, so the card keeps its size when the departure arrives.
    departure: { minHeight: 24 },
  });
