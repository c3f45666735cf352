import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../../components/ui';
import type { Favorite } from '../../../store/favoritesStore';
import { getFavoriteName } from '../../../utils/favorites';

const MAX_LABEL_LENGTH = 40;

interface RenameFormProps {
  favorite: Favorite;
  onSave(label: string): void;
}

export function RenameForm({ favorite, onSave }: RenameFormProps) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(favorite.label);
  const saveLabel = () => onSave(label.trim());
  return (
    <>
      <TextField
        autoFocus
        label={t('favorites.name')}
        hint={t('favorites.nameHint')}
        placeholder={getFavoriteName(t, { ...favorite, label: '' })}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
      <Button label={t('common.save')} onPress={saveLabel} />
    </>
  );
}
