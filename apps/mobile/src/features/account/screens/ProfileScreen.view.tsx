import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { HolderNameField } from '../../../components/common/HolderNameField';
import { ConfirmationModal } from '../../../components/modals';
import { Button, Card, Screen, TextField } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { createStyles } from './ProfileScreen.styles';

interface FormField {
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

interface ProfileViewProps {
  nameField: FormField;
  birthDateField: FormField;
  errorCode: string | null;
  isSaving: boolean;
  isConfirmingDiscard: boolean;
  onBack(): void;
  onDiscard(): void;
  onKeepEditing(): void;
  onSave(): void;
}

export function ProfileView({
  nameField,
  birthDateField,
  errorCode,
  isSaving,
  isConfirmingDiscard,
  ...handlers
}: ProfileViewProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const footer = (
    <>
      <ErrorBanner errorCode={errorCode} />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={handlers.onSave}
      />
    </>
  );
  return (
    <Screen
      title={t('account.profileTitle')}
      onBack={handlers.onBack}
      footer={footer}
    >
      <Card style={styles.form}>
        <HolderNameField {...nameField} onSubmitEditing={handlers.onSave} />
        <TextField
          label={t('account.birthDate')}
          value={birthDateField.value}
          hint={t('account.birthDateHint')}
          error={
            birthDateField.isInvalid ? t('account.birthDateInvalid') : null
          }
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          onChangeText={birthDateField.onChangeText}
          onSubmitEditing={handlers.onSave}
        />
      </Card>
      <ConfirmationModal
        isOpen={isConfirmingDiscard}
        title={t('account.discardQuestion')}
        message={t('account.discardHint')}
        confirmLabel={t('account.discard')}
        cancelLabel={t('account.keepEditing')}
        isDestructive
        onConfirm={handlers.onDiscard}
        onCancel={handlers.onKeepEditing}
      />
    </Screen>
  );
}
