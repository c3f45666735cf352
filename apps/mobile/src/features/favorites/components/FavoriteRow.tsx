import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { Card, Icon, IconButton, ListRow, Text } from '../../../components/ui';
import type { Favorite } from '../../../store/favoritesStore';
import { useStyles, type Theme } from '../../../theme';
import { getFavoriteDetail, getFavoriteName } from '../../../utils/favorites';

const DELETE_DISTANCE_POINTS = 110;

interface FavoriteRowProps {
  favorite: Favorite;
  onOpen(): void;
  onOpenMenu(): void;
  onDelete(): void;
}

export function FavoriteRow({
  favorite,
  onOpen,
  onOpenMenu,
  onDelete,
}: FavoriteRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const name = getFavoriteName(t, favorite);
  const renderDeleteAction = () => (
    <View aria-hidden style={styles.deleteAction}>
      <Icon icon={Trash} color="onFill" />
      <Text size="label" weight="bold" color="onFill">
        {t('favorites.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderDeleteAction}
      rightThreshold={DELETE_DISTANCE_POINTS}
      onSwipeableOpen={() => onDelete()}
      containerStyle={styles.container}
    >
      <Card isList style={styles.card}>
        <Sortable.Handle>
          <View testID="reorder-handle" style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </View>
        </Sortable.Handle>
        <View style={styles.content}>
          <ListRow
            title={name}
            subtitle={getFavoriteDetail(t, favorite)}
            onPress={onOpen}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('favorites.options', { name })}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </Card>
    </Swipeable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    container: { borderRadius: radius.card },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 60,
      paddingLeft: 0,
      paddingRight: spacing.xs,
    },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.primaryButton,
    },
    content: { flex: 1 },
    deleteAction: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      // The inset keeps the fill from showing at the card's antialiased corners.
      margin: 1,
      borderRadius: radius.card,
      backgroundColor: colors.dangerFill,
    },
  });
