import { Refusal, refusals, type RefusalCode, type RefusalParams } from '@fullside/core';
import { i18n } from '../i18n';

type Failure = { code: RefusalCode | 'unreachable'; message: string; params?: RefusalParams };

/** Any failed request. Status 0 and the code `unreachable` mean that our server never answered. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: Failure['code'];
  readonly params?: RefusalParams;

  constructor(status: number, { code, message, params }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
    this.params = params;
  }

  /** The same request may well succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const createNetworkError = () =>
  new ApiError(0, { code: 'unreachable', message: i18n.t('common.needsConnection') });

const isFailure = (error: unknown): error is Failure =>
  error instanceof ApiError || error instanceof Refusal;

/** Why the server or a rule said no, if that is what the error is. */
export const getErrorCode = (error: unknown) => (isFailure(error) ? error.code : undefined);

/** What to tell the user about any error. A code that this release doesn't know keeps its message. */
export function getErrorMessage(error: unknown) {
  if (!isFailure(error)) return i18n.t('common.unexpected');
  const { code, message, params } = error;
  return code !== 'unreachable' && code in refusals
    ? i18n.t(`refusal.${code}`, { replace: params })
    : message;
}
