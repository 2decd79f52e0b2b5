import type { Translation } from '@/i18n/en';

export type AppErrorCode = keyof Translation['errors'];

/** A failure with a known cause. code selects the text for the user; message is for developers. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
