import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Sheet } from '../../../components/modals';
import type { Favorite } from '../../../store/favoritesStore';
import { getFavoriteName } from '../../../utils/favorites';
import { RenameForm } from './RenameForm';

interface FavoriteMenuProps {
  favorite: Favorite;
  favoriteCount: number;
  isOpen: boolean;
  onClose(): void;
  onRename(favorite: Favorite, label: string): void;
  onMove(fromIndex: number, toIndex: number): void;
  onDelete(favorite: Favorite): void;
}

export function FavoriteMenu({
  favorite,
  favoriteCount,
  isOpen,
  onClose,
  onRename,
  onMove,
  onDelete,
}: FavoriteMenuProps) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { sortIndex } = favorite;
  const actions = [
    {
      label: t('favorites.rename'),
      icon: Pencil,
      onPress: () => setIsRenaming(true),
    },
    sortIndex > 0 && {
      label: t('favorites.moveUp'),
      icon: ArrowUp,
      onPress: () => onMove(sortIndex, sortIndex - 1),
    },
    sortIndex < favoriteCount - 1 && {
      label: t('favorites.moveDown'),
      icon: ArrowDown,
      onPress: () => onMove(sortIndex, sortIndex + 1),
    },
    {
      label: t('favorites.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onDelete(favorite),
    },
  ].filter(action => action !== false);

  return (
    <>
      <ActionMenu
        isOpen={isOpen}
        title={getFavoriteName(t, favorite)}
        actions={actions}
        onClose={onClose}
      />
      <Sheet
        isOpen={isRenaming}
        title={t('favorites.rename')}
        onClose={() => setIsRenaming(false)}
      >
        <RenameForm
          key={favorite.id}
          favorite={favorite}
          onSave={label => {
            setIsRenaming(false);
            onRename(favorite, label);
          }}
        />
      </Sheet>
    </>
  );
}
