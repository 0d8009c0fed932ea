import { DAY, after } from '../common';
import { DEFAULT_MATCH_THRESHOLD } from './match-rule';
import { cosine, type Vector } from './vectors';

export const ENROLMENT_PHOTOS = 3;

/** A child's face changes as they grow, so an older template is listed for re-enrolment. */
export const TEMPLATE_LIFETIME = 365 * DAY;

/** Every pair must agree: a mean would let two photos of one child carry a third of another. */
export const showOnePerson = (vectors: readonly Vector[]): boolean =>
  vectors.every((vector, index) =>
    vectors.slice(0, index).every(earlier => cosine(vector, earlier) >= DEFAULT_MATCH_THRESHOLD),
  );

/** Why a template should be enrolled again; else null. */
export function staleReason(
  template: { modelId: string; enrolledAt: Date | string },
  modelId: string,
  now: Date,
): 'other_model' | 'old' | null {
  if (template.modelId !== modelId) {
    return 'other_model';
  }
  return now >= after(template.enrolledAt, TEMPLATE_LIFETIME) ? 'old' : null;
}
