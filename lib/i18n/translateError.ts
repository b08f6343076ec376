import type { TFunction } from 'i18next';

import { ApiRequestError, type ErrorCode } from '@/lib/api/errors';

import { ko } from './locales/ko';

// This annotation makes an error code without a translation a type error.
const errorMessages: Record<ErrorCode, string> = ko.apiErrors;

/** The member's text for `error`. A message can use the error's `details` as variables. */
export function translateError(t: TFunction, error: unknown): string {
  // A newer server may send a code that this version of the app does not know.
  if (!(error instanceof ApiRequestError) || !(error.code in errorMessages)) {
    return t('apiErrors.UNEXPECTED_ERROR');
  }
  return t(`apiErrors.${error.code}`, { replace: error.details });
}
