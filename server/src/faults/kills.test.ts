import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@school-safety/core/attendance';
import { DAY, after } from '@school-safety/core/common';
import { accountsApi } from '@school-safety/core/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { newInstallation, worldOn } from './installation';
import { ServerProcess } from './server-process';

const KILLS = 50;
const STUDENTS = 48;
const CONNECTIONS = 8;

// Each round is a morning on which every child is scanned in once, and the server dies part-way.
// As on a phone, an acknowledged scan is never sent again, and every other one is.
test.for(['embedded', 'PostgreSQL'])(
  `${KILLS} kills under load lose and double nothing: %s`,
  { timeout: 15 * 60_000 },
  async engine => {
    const installation = await newInstallation(engine);
    const world = await worldOn(installation);
    const school = await world.createSchool({ workingDays: [1, 2, 3, 4, 5, 6, 7] });
    // One guardian of them all, so that one inbox shows a whole morning.
    const guardian = await world.signIn({ role: 'parent' });
    const families = [];
    for (let n = 0; n < STUDENTS; n++) {
      families.push(await school.addFamily({ name: `Child ${n}`, parent: guardian }));
    }
    const staff = await school.addStaff('security');
    await world.close();

    const server = new ServerProcess(installation);
    onTestFinished(() => server.kill());
    const [guard, parent] = [server.as(staff), server.as(guardian)];
    const send = async scan => {
      const { results } = await guard.call(attendanceApi.record, { body: { events: [scan] } });
      expect(results).toMatchObject([{ outcome: 'logged', direction: 'entry' }]);
    };

    const clientIds = [];
    let cutOff = 0;
    let now = world.now;
    await server.start(now);
    for (let round = 0; round < KILLS; round++) {
      await server.setTime((now = after(world.now, round * DAY)));
      await guard.call(accountsApi.getMe);
      const queue = families.map(({ studentId }) => ({
        clientId: randomUUID(),
        studentId,
        gateId: school.gateId,
        at: now.toISOString(),
        source: 'manual',
      }));
      clientIds.push(...queue.map(scan => scan.clientId));

      let acknowledgedUntilKill = 1 + ((round * 7) % (STUDENTS - 2 * CONNECTIONS));
      let killed;
      const scanner = async () => {
        while (!killed && queue.length > 0) {
          const scan = queue.shift();
          try {
            await send(scan);
            if (--acknowledgedUntilKill === 0) killed = server.kill();
          } catch (error) {
            if (!killed || !(error instanceof TypeError)) throw error;
            queue.push(scan);
            cutOff++;
          }
        }
      };
      await Promise.all(Array.from({ length: CONNECTIONS }, scanner));
      await killed;
      await server.start(now);
      await Promise.all(queue.map(send));

      const told = (await parent.takeNotices()).filter(({ data }) => data.kind === 'entered');
      expect(told.map(({ data }) => data.studentId).sort()).toEqual(
        families.map(({ studentId }) => studentId).sort(),
      );
    }
    await server.kill();
    expect(cutOff).toBeGreaterThan(KILLS);
    expect(server.log).toBe('');

    const { db } = await worldOn(installation, now);
    const events = await db.selectFrom('attendanceEvents').select('clientId').execute();
    expect(events.map(event => event.clientId).sort()).toEqual(clientIds.sort());
    const days = await db.selectFrom('attendanceDays').select('status').execute();
    expect(days.map(day => day.status)).toEqual(clientIds.map(() => 'present'));
  },
);

test('a second process on the embedded folder is refused, and the first is unharmed', async () => {
  const installation = await newInstallation('embedded');
  const [first, second] = [new ServerProcess(installation), new ServerProcess(installation)];
  onTestFinished(() => Promise.all([first.kill(), second.kill()]));
  await first.start(new Date());

  await expect(second.start(new Date())).rejects.toThrow('Another process is using');
  expect(await first.transport({ method: 'GET', url: '/health' })).toMatchObject({ status: 200 });
});
