import { translateCode } from '../../i18n';
import { toFailure } from './failure';

/** Any error as a sentence in the user's language. */
export function describeError(error: unknown): string {
  const { code, values } = toFailure(error);
  return translateCode([`problems.${code}`, 'problems.unexpected'], values);
}

/** The code on a form's field as a sentence in the user's language. */
export const describeFieldError = (code: string | undefined): string =>
  translateCode([`fields.${code}`, `problems.${code}`, 'fields.invalid']);
