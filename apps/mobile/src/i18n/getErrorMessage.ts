import type { TFunction } from 'i18next';
import { UNEXPECTED_ERROR } from '../constants/errorCodes';
import { errors } from './en/errors';

function hasErrorText(errorCode: string): errorCode is keyof typeof errors {
  return Object.hasOwn(errors, errorCode);
}

export function getErrorMessage(t: TFunction, errorCode: string): string {
  return t(`errors.${hasErrorText(errorCode) ? errorCode : UNEXPECTED_ERROR}`);
}
