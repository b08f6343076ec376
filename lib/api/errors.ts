import type { ServerErrorCode } from './types';

/** Codes that the app raises itself; the server never sends them. */
type ClientErrorCode =
  'CONNECTION_REQUIRED' | 'PAYMENT_UNCONFIRMED' | 'PREVIOUS_REQUEST_SUCCEEDED' | 'UNEXPECTED_ERROR';

export type ErrorCode = ServerErrorCode | ClientErrorCode;

interface ApiRequestErrorOptions {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown> | null;
  statusCode?: number;
}

/** Every failed API call rejects with this error. */
export class ApiRequestError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;
  /** Undefined when the server did not answer. */
  readonly statusCode?: number;

  constructor({ code, message, details, statusCode }: ApiRequestErrorOptions) {
    super(message);
    this.name = 'ApiRequestError';
    this.code = code;
    this.details = details ?? {};
    this.statusCode = statusCode;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiRequestError {
  return error instanceof ApiRequestError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'CONNECTION_REQUIRED', 'PAYMENT_UNCONFIRMED');
}

/** True for a refusal found after the charge. PAYMENT_TIMEOUT's own text already says so. */
export function isRefusedAfterCharge(error: unknown): boolean {
  return (
    error instanceof ApiRequestError &&
    error.code !== 'PAYMENT_TIMEOUT' &&
    error.details.isChargeBeingCancelled === true
  );
}

export function getNumberDetail(error: unknown, name: string): number | undefined {
  const value = error instanceof ApiRequestError ? error.details[name] : undefined;
  return typeof value === 'number' ? value : undefined;
}

export function getStringDetail(error: unknown, name: string): string | undefined {
  const value = error instanceof ApiRequestError ? error.details[name] : undefined;
  return typeof value === 'string' ? value : undefined;
}

/** Names of the request fields that a 422 response rejected. */
export function getInvalidFields(error: unknown): string[] {
  const fields = error instanceof ApiRequestError ? error.details.fields : undefined;
  return typeof fields === 'object' && fields !== null ? Object.keys(fields) : [];
}
