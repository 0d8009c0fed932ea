import type { Person } from '@school-safety/server/testing/person';
import type { Account } from './account';
import type { Agenda } from './agenda';
import type { GatePhone } from './gate-phone';
import type { Random } from './random';
import type { School } from './school';
import type { PhoneOf, Stage } from './stage';

/** All that a part of the day is planned with, and checked against. */
export interface Scene {
  stage: Stage;
  school: School;
  random: Random;
  agenda: Agenda;
  account: Account;
  admin: Person;
  gates: GatePhone[];
  /** Signs a person in on a new phone. */
  phoneOf: PhoneOf;
}
