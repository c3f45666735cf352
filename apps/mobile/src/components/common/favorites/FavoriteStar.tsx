import Star from 'lucide-react-native/icons/star';
import { IconButton } from '../../ui';

export interface FavoriteStarProps {
  isFavorite: boolean;
  label: string;
  onPress(): void;
}

export function FavoriteStar({
  isFavorite,
  ...buttonProps
}: FavoriteStarProps) {
  return (
    <IconButton
      {...buttonProps}
      icon={Star}
      color={isFavorite ? 'primary' : 'text'}
      isFilled={isFavorite}
    />
  );
}
