import type {
  ListedChild,
  ListedPerson,
  OfflineHandover,
  Rejection,
} from '@school-safety/core/pickup';
import type { AppThunk } from '../../redux/store';
import { newClientId } from '../../utils/client-id';
import { enqueue } from '../sync';
import { serverNow } from '../time/server-clock';
import { noteStates } from './gate-list';

/** One person at one gate, asking for one child. */
export interface Encounter {
  gateId: string;
  child: ListedChild;
  person: ListedPerson;
}

const decisionOn = ({ gateId, child, person }: Encounter) => ({
  clientId: newClientId(),
  at: serverNow().toISOString(),
  gateId,
  studentId: child.studentId,
  guardianshipId: person.guardianshipId,
});

export const queueHandover =
  (encounter: Encounter, grounds: Pick<OfflineHandover, 'idDocument' | 'adminId'>): AppThunk =>
  dispatch => {
    const body = { ...decisionOn(encounter), ...grounds };
    dispatch(enqueue([{ kind: 'handover', label: encounter.child.name, body }]));
    dispatch(noteStates([body.studentId], 'handed_over'));
  };

export const queueRefusal =
  (encounter: Encounter, rejection: Rejection): AppThunk =>
  dispatch => {
    const body = { ...decisionOn(encounter), ...rejection };
    dispatch(enqueue([{ kind: 'refusal', label: encounter.child.name, body }]));
  };
