import { EmailSchema, SignInCodeSchema } from '@taktline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorCode } from '../../../api/ApiError';
import { showToast } from '../../../components/modals';
import { useAppServices } from '../../../hooks/useAppServices';
import { useExclusiveMutation } from '../../../hooks/useExclusiveMutation';
import { useSession } from '../../../hooks/useSession';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import type { ScreenProps } from '../../../navigation/types';
import { SignInView } from './SignInScreen.view';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { api, ticketing } = useAppServices();
  const storedEmail = useSession().profile?.email;
  const { unexpiredTickets } = useTicketGroups();
  const [email, setEmail] = useState(storedEmail ?? '');
  const [code, setCode] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const errorHandlers = {
    onMutate: () => setErrorCode(null),
    onError: (error: Error) => setErrorCode(getErrorCode(error)),
  };

  const codeRequest = useExclusiveMutation({
    ...errorHandlers,
    mutationFn: api.account.requestSignInCode,
    onSuccess(_response: unknown, address: string) {
      if (recipient) {
        showToast(t('account.codeResent'));
      }
      setCode('');
      setRecipient(address);
    },
  });
  const verification = useExclusiveMutation({
    ...errorHandlers,
    mutationFn: (digits: string) =>
      ticketing.account.signIn(recipient ?? email, digits),
  });

  function sendCode() {
    const result = v.safeParse(EmailSchema, email);
    if (!result.success) {
      setErrorCode('email_invalid');
    } else {
      codeRequest.mutate(result.output);
    }
  }

  const leaveScreen = () =>
    route.params?.resumesCheckout
      ? navigation.popTo('Cart', { resumesCheckout: true })
      : navigation.goBack();

  /** Returns whether `text` is a complete code. */
  function verifyCode(text: string) {
    const result = v.safeParse(SignInCodeSchema, text);
    if (result.success) {
      verification.mutate(result.output, { onSuccess: leaveScreen });
    }
    return result.success;
  }

  const removesTickets =
    recipient !== storedEmail && unexpiredTickets.length > 0;

  return (
    <SignInView
      email={email}
      code={code}
      recipient={recipient}
      replacedEmail={removesTickets ? storedEmail : undefined}
      errorCode={errorCode}
      isSending={codeRequest.isPending}
      isVerifying={verification.isPending}
      onBack={navigation.goBack}
      onChangeCode={text => {
        setCode(text);
        setErrorCode(null);
        verifyCode(text);
      }}
      onChangeEmail={text => {
        setEmail(text);
        setErrorCode(null);
      }}
      onEditEmail={() => {
        setRecipient(null);
        setErrorCode(null);
      }}
      onSendCode={sendCode}
      onVerifyCode={() => verifyCode(code) || setErrorCode('code_incomplete')}
    />
  );
}
