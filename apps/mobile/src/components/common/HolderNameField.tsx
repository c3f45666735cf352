import { MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui';

interface HolderNameFieldProps {
  value: string;
  isInvalid: boolean;
  onChangeText(name: string): void;
  onSubmitEditing(): void;
}

export function HolderNameField({
  isInvalid,
  ...inputProps
}: HolderNameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...inputProps}
      label={t('account.name')}
      hint={t('account.nameHint')}
      error={
        isInvalid
          ? t('account.nameInvalid', {
              min: MIN_NAME_LENGTH,
              max: MAX_NAME_LENGTH,
            })
          : null
      }
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
