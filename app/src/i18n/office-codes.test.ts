import { AUDIT_ACTIONS } from '@school-safety/core/audit';
import { office } from './locales/en';

it('has words for every action that the audit log can hold', () => {
  const unnamed = AUDIT_ACTIONS.filter(action => {
    const [subject, deed] = action.split('.');
    return !office.auditActions[subject]?.[deed];
  });
  expect(unnamed).toEqual([]);
});
