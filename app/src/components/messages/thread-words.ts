import type { Correspondent } from '@school-safety/core/messages';
import { i18n } from '../../i18n';

/** Whom a thread is with, and which child it is about. */
export function headingOf({ side, desk, parentName, studentName, className }: Correspondent) {
  return {
    title: side === 'parent' ? i18n.t(`safety:messages.desks.${desk}`) : parentName,
    subtitle: `${studentName} · ${className}`,
  };
}
