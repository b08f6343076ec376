import { hasErrorCode } from '@/lib/api/errors';

const CODE_LENGTH = 6;

/** A refused `code` must be edited first, because sending it again would use up an attempt. */
export function canSubmitCode(code: string, previousError: unknown): boolean {
  return code.length === CODE_LENGTH && !hasErrorCode(previousError, 'INVALID_CODE');
}
