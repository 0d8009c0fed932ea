import { problemDocument, type ProblemDocument } from '@school-safety/core/common';
import { isAxiosError } from 'axios';

/** Why a call failed, as plain data that the store can hold. Status 0 means no answer came. */
export type ApiFailure = Pick<ProblemDocument, 'status' | 'code' | 'values' | 'fields'>;

const apiFailure = problemDocument.pick({ status: true, code: true, values: true, fields: true });

export const UNREACHABLE: ApiFailure = { status: 0, code: 'unreachable' };

/** Reads anything that a call can throw. */
export function toFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error)) {
    return apiFailure.safeParse(error).data ?? { status: 500, code: 'unexpected' };
  }
  // An answer that is no problem document came from a proxy or a Wi-Fi sign-in page.
  return apiFailure.safeParse(error.response?.data).data ?? UNREACHABLE;
}

/** True when the server or its database gave no answer, so the same call may work later. */
export const isUnreachable = (error: unknown): boolean =>
  [0, 503].includes(toFailure(error).status);
