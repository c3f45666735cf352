import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmationModal } from '../modals';

interface ConfirmedActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The modal waits for a returned promise, and stays open with the error if it rejects. */
  onConfirm(): unknown;
  /** Renders the control that opens the modal. */
  children(requestConfirmation: () => void): ReactNode;
}

export function ConfirmedAction({
  onConfirm,
  children,
  ...modalProps
}: ConfirmedActionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  function requestConfirmation() {
    setErrorCode(null);
    setIsOpen(true);
  }

  async function runAction() {
    setErrorCode(null);
    setIsRunning(true);
    try {
      await onConfirm();
      setIsOpen(false);
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    setIsRunning(false);
  }

  return (
    <>
      {children(requestConfirmation)}
      <ConfirmationModal
        {...modalProps}
        isOpen={isOpen}
        isLoading={isRunning}
        error={errorCode && getErrorMessage(t, errorCode)}
        onConfirm={runAction}
        // A running `onConfirm` cannot be cancelled.
        onCancel={() => setIsOpen(isRunning)}
      />
    </>
  );
}
