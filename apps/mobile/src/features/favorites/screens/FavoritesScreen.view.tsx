import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  Screen,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../components/ui';
import type { Favorite, FavoriteKind } from '../../../store/favoritesStore';
import { FavoriteList } from '../components/FavoriteList';
import { FavoriteMenu } from '../components/FavoriteMenu';

const FAVORITE_KINDS: FavoriteKind[] = ['journeys', 'stations'];

interface FavoritesViewProps {
  kind: FavoriteKind;
  favorites: Favorite[];
  isNotifying: boolean;
  onChangeKind(kind: FavoriteKind): void;
  onChangeNotifying(isNotifying: boolean): void;
  /** Opens the screen on which a favorite of `kind` is starred. */
  onBrowse(): void;
  onOpen(favorite: Favorite): void;
  onRename(favorite: Favorite, label: string): void;
  onMove(fromIndex: number, toIndex: number): void;
  onDelete(favorite: Favorite): void;
  onBack(): void;
}

export function FavoritesView({
  kind,
  favorites,
  isNotifying,
  onChangeKind,
  onChangeNotifying,
  onBrowse,
  onOpen,
  onRename,
  onMove,
  onDelete,
  onBack,
}: FavoritesViewProps) {
  const { t } = useTranslation();
  // `favorite` outlives `isOpen`, so the menu keeps its content while it closes.
  const [menu, setMenu] = useState<{ favorite: Favorite; isOpen: boolean }>();
  return (
    <Screen
      title={t('favorites.title')}
      onBack={onBack}
      isScrollable={false}
      header={
        <SegmentedControl
          label={t('favorites.title')}
          options={FAVORITE_KINDS.map(value => ({
            value,
            label: t(`favorites.${value}.title`),
          }))}
          value={kind}
          onChange={onChangeKind}
        />
      }
    >
      <FavoriteList
        key={kind}
        favorites={favorites}
        onOpen={onOpen}
        onOpenMenu={favorite => setMenu({ favorite, isOpen: true })}
        onMove={onMove}
        onDelete={onDelete}
      >
        {favorites.length === 0 ? (
          <EmptyState
            icon={Star}
            title={t(`favorites.${kind}.emptyTitle`)}
            message={t(`favorites.${kind}.emptyHint`)}
            action={{
              label: t(`favorites.${kind}.emptyAction`),
              onPress: onBrowse,
            }}
          />
        ) : (
          <>
            <Text size="caption" color="textSecondary" align="center">
              {t('favorites.gestureHint')}
            </Text>
            <Card isList>
              <SwitchRow
                title={t('favorites.notify')}
                subtitle={t('favorites.notifyHint')}
                value={isNotifying}
                onChange={onChangeNotifying}
              />
            </Card>
          </>
        )}
      </FavoriteList>
      {menu && (
        <FavoriteMenu
          {...menu}
          favoriteCount={favorites.length}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onRename={onRename}
          onMove={onMove}
          onDelete={onDelete}
        />
      )}
    </Screen>
  );
}
