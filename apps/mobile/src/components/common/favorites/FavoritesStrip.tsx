import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAlertBanner } from '../../../hooks/useAlertBanner';
import { useAlerts } from '../../../hooks/useAlerts';
import { useFavorites } from '../../../hooks/useFavorites';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Favorite } from '../../../store/favoritesStore';
import { useStyles, type Theme } from '../../../theme';
import { affectsFavorites } from '../../../utils/favorites';
import { SectionHeader, Text } from '../../ui';
import { AlertBanner } from '../AlertBanner';
import { FavoriteCard } from './FavoriteCard';

const renderCard = ({ item }: { item: Favorite }) => (
  <FavoriteCard favorite={item} />
);

/** The favorites with their next departures, and a banner for the alerts that concern them. */
export const FavoritesStrip = memo(function FavoritesStripContent() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { favorites } = useFavorites();
  const alerts = useAlerts().data?.filter(alert =>
    affectsFavorites(alert, favorites),
  );
  const alertBanner = useAlertBanner(alerts?.map(alert => alert.id));
  const items = [...favorites.journeys, ...favorites.stations];
  if (items.length === 0) {
    return (
      <Text
        size="label"
        color="textSecondary"
        align="center"
        style={styles.hint}
      >
        {t('favorites.stripHint')}
      </Text>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('favorites.title')}
        action={{
          label: t('favorites.all'),
          accessibilityLabel: t('favorites.showAll'),
          onPress: () => navigation.navigate('Favorites'),
        }}
      />
      {/* Each mounted card polls the server, so only those near the viewport are mounted. */}
      <FlatList
        horizontal
        data={items}
        renderItem={renderCard}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <AlertBanner {...alertBanner} />
    </>
  );
});

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    hint: { padding: spacing.lg },
    list: { flexGrow: 0, marginHorizontal: -spacing.lg },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
