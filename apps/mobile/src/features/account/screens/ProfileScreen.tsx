import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { HolderNameSchema } from '@taktline/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { showToast } from '../../../components/modals';
import { useAppServices } from '../../../hooks/useAppServices';
import { useExclusiveMutation } from '../../../hooks/useExclusiveMutation';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import {
  formatBirthDateInput,
  parseBirthDateInput,
} from '../utils/birthDateInput';
import { ProfileView } from './ProfileScreen.view';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { clock, ticketing } = useAppServices();
  const { profile } = useSession();
  const storedName = profile?.name ?? '';
  const storedBirthDate = formatBirthDateInput(profile?.birthDate ?? null);
  const [nameInput, setNameInput] = useState(storedName);
  const [birthDateInput, setBirthDateInput] = useState(storedBirthDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const update = useExclusiveMutation({
    mutationFn: ticketing.account.updateProfile,
    onSuccess: () => showToast(t('account.saved')),
  });
  const nameResult = v.safeParse(HolderNameSchema, nameInput);
  const birthDate = parseBirthDateInput(birthDateInput, clock.getTimeMs());

  const hasChanges =
    nameInput !== storedName || birthDateInput !== storedBirthDate;
  usePreventRemove(hasChanges && !update.isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  function saveProfile() {
    setIsSubmitted(true);
    if (nameResult.success && birthDate !== undefined) {
      update.mutate({ name: nameResult.output, birthDate });
    }
  }

  return (
    <ProfileView
      nameField={{
        value: nameInput,
        isInvalid: isSubmitted && !nameResult.success,
        onChangeText: setNameInput,
      }}
      birthDateField={{
        value: birthDateInput,
        isInvalid: isSubmitted && birthDate === undefined,
        onChangeText: setBirthDateInput,
      }}
      errorCode={getQueryErrorCode(update)}
      isSaving={update.isPending}
      isConfirmingDiscard={blockedAction !== null}
      onBack={navigation.goBack}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
      onSave={saveProfile}
    />
  );
}
