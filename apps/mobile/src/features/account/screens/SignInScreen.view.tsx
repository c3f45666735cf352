import { SIGN_IN_CODE_VALIDITY_MINUTES } from '@taktline/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { OperatorLink } from '../../../components/common/OperatorLink';
import { Banner, Button, Screen, TextField } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { IntroCard } from '../components/IntroCard';

interface SignInViewProps {
  email: string;
  code: string;
  /** The address to which a code was sent; null on the first step. */
  recipient: string | null;
  /** The address of another account whose unexpired tickets this sign-in removes from the device. */
  replacedEmail?: string;
  errorCode: string | null;
  isSending: boolean;
  isVerifying: boolean;
  onBack(): void;
  onChangeCode(code: string): void;
  onChangeEmail(email: string): void;
  onEditEmail(): void;
  onSendCode(): void;
  onVerifyCode(): void;
}

function EmailStep({
  email,
  errorCode,
  isSending,
  onChangeEmail,
  onSendCode,
}: SignInViewProps) {
  const { t } = useTranslation();
  return (
    <IntroCard
      title={t('account.signInOrRegister')}
      message={t('account.emailIntro')}
    >
      <TextField
        label={t('account.email')}
        icon={Mail}
        value={email}
        error={errorCode && getErrorMessage(t, errorCode)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={onSendCode}
      />
      <Button
        label={t('account.sendCode')}
        isLoading={isSending}
        onPress={onSendCode}
      />
    </IntroCard>
  );
}

function CodeStep({
  code,
  recipient,
  replacedEmail,
  errorCode,
  isSending,
  isVerifying,
  ...handlers
}: SignInViewProps) {
  const { t } = useTranslation();
  return (
    <>
      {replacedEmail ? (
        <Banner
          title={t('account.switchWarning')}
          message={t('account.switchWarningHint', { email: replacedEmail })}
        />
      ) : null}
      <IntroCard
        title={t('account.codeTitle')}
        message={t('account.codeIntro', {
          email: recipient,
          minutes: SIGN_IN_CODE_VALIDITY_MINUTES,
        })}
      >
        <TextField
          label={t('account.code')}
          icon={KeyRound}
          value={code}
          error={errorCode && getErrorMessage(t, errorCode)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={handlers.onChangeCode}
          onSubmitEditing={handlers.onVerifyCode}
        />
        <Button
          label={t('account.signIn')}
          isLoading={isVerifying}
          onPress={handlers.onVerifyCode}
        />
      </IntroCard>
      <Button
        label={t('account.resendCode')}
        variant="tinted"
        isCompact
        isLoading={isSending}
        onPress={handlers.onSendCode}
      />
      <Button
        label={t('account.changeEmail')}
        variant="plain"
        isCompact
        onPress={handlers.onEditEmail}
      />
    </>
  );
}

export function SignInView(props: SignInViewProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.signIn')} onBack={props.onBack}>
      {props.recipient ? <CodeStep {...props} /> : <EmailStep {...props} />}
      {!props.recipient && <OperatorLink document="privacyNotice" />}
    </Screen>
  );
}
