import { MINUTE } from '@school-safety/core/common';
import { Account, CUT_OFF } from './account';
import { planAfternoon } from './afternoon';
import { Agenda } from './agenda';
import { checkNotices, readInboxes } from './check-notices';
import { checkPickups } from './check-pickups';
import { checkEvents, checkLog } from './check-records';
import { planComingsAndGoings } from './comings-and-goings';
import { GatePhone } from './gate-phone';
import { planNetwork } from './network';
import { Random } from './random';
import type { Scene } from './scene';
import { openSchool } from './school';
import { phonesOn, type Stage } from './stage';

export interface SimulationOptions {
  seed: number;
  students: number;
}

async function setScene(stage: Stage, { seed, students }: SimulationOptions): Promise<Scene> {
  const random = new Random(String(seed));
  const school = await openSchool(stage.world, random.stream('roster'), students);
  const account = new Account(school.pupils);
  const phoneOf = phonesOn(stage);
  const now = () => stage.world.now.getTime();
  const gates = [];
  for (const [index, { gateId, guardId }] of school.gates.entries()) {
    const guard = await phoneOf(guardId);
    gates.push(new GatePhone(gateId, guard, account, random.stream(`gate ${index}`), now));
  }
  const admin = await phoneOf(school.adminId);
  return { stage, school, random, agenda: new Agenda(), account, admin, gates, phoneOf };
}

/** Plays one school day, and gives the account of it with every rule that broke. */
export async function simulate(stage: Stage, options: SimulationOptions): Promise<Account> {
  const scene = await setScene(stage, options);
  const { agenda, account } = scene;
  planNetwork(scene);
  const families = planAfternoon(scene, planComingsAndGoings(scene));

  async function advance(minute: number) {
    await stage.setTime(new Date(minute));
    if (minute >= CUT_OFF) {
      account.stories.forEach(story => story.swept());
    }
  }
  await agenda.play(advance);
  await advance(stage.world.now.getTime() + MINUTE);

  await checkEvents(scene);
  await checkLog(scene);
  const inboxes = await readInboxes(scene);
  checkNotices(scene, inboxes);
  await checkPickups(scene, families, inboxes);
  return account;
}
