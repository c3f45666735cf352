import { HolderNameSchema } from '@taktline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { HolderNameField } from '../../../components/common/HolderNameField';
import { Sheet } from '../../../components/modals';
import { Button } from '../../../components/ui';

export interface HolderNameForm {
  isOpen: boolean;
  isSaving: boolean;
  errorCode: string | null;
  onSubmit(name: string): void;
  onClose(): void;
}

/** Holds the text inside the sheet's portal, where a controlled input updates without a frame of delay. */
function HolderNameFields({ isSaving, errorCode, onSubmit }: HolderNameForm) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = v.safeParse(HolderNameSchema, name);

  function submitName() {
    setIsSubmitted(true);
    if (result.success) {
      onSubmit(result.output);
    }
  }

  return (
    <>
      <HolderNameField
        value={name}
        isInvalid={isSubmitted && !result.success}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <ErrorBanner errorCode={errorCode} />
      <Button
        label={t('cart.saveName')}
        isLoading={isSaving}
        onPress={submitName}
      />
    </>
  );
}

export function HolderNameSheet(form: HolderNameForm) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={form.isOpen}
      title={t('cart.nameTitle')}
      onClose={form.onClose}
    >
      <HolderNameFields {...form} />
    </Sheet>
  );
}
