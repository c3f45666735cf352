import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Favorite } from '../../../store/favoritesStore';
import { useStyles, useTheme, type Theme } from '../../../theme';
import { FavoriteRow } from './FavoriteRow';

interface FavoriteListProps {
  favorites: Favorite[];
  /** Shown below the rows. */
  children: ReactNode;
  onOpen(favorite: Favorite): void;
  onOpenMenu(favorite: Favorite): void;
  onMove(fromIndex: number, toIndex: number): void;
  onDelete(favorite: Favorite): void;
}

export function FavoriteList({
  favorites,
  children,
  onOpen,
  onOpenMenu,
  onMove,
  onDelete,
}: FavoriteListProps) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
    >
      {favorites.length > 0 && (
        <Sortable.Grid
          data={favorites}
          columns={1}
          rowGap={spacing.sm}
          customHandle
          // A touch on the handle always drags, however soon and fast it moves.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
          renderItem={({ item }) => (
            <FavoriteRow
              favorite={item}
              onOpen={() => onOpen(item)}
              onOpenMenu={() => onOpenMenu(item)}
              onDelete={() => onDelete(item)}
            />
          )}
        />
      )}
      {children}
    </Animated.ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
