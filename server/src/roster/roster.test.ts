import { guardiansApi } from '@school-safety/core/guardians';
import { rosterApi } from '@school-safety/core/roster';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createWorld } from '../testing/world';

let world, school, admin, father, mother;
beforeAll(async () => (world = await createWorld()));
afterAll(() => world.close());
beforeEach(async () => {
  school = await world.createSchool();
  admin = school.admin;
  [father, mother] = [world.newPhone(), world.newPhone()];
});

const HEADER = 'Adm No,Name,Class,Father,Father Mobile,Mother,Mother Mobile';
const body = (rows: string[]) => ({ file: btoa([HEADER, ...rows].join('\n')) });
const preview = (...rows: string[]) => admin.call(rosterApi.preview, { body: body(rows) });
const upload = (...rows: string[]) => admin.call(rosterApi.import, { body: body(rows) });
const students = async () => (await admin.call(studentsApi.list, { query: {} })).items;
const peopleOf = async ({ id }) =>
  (await admin.call(guardiansApi.list, { params: { studentId: id } })).people;
const numbers = () => admin.call(rosterApi.numbers, { params: { classId: school.classId } });
const confirm = async (wrongIds = [], version?: string) =>
  admin.call(rosterApi.confirmNumbers, {
    params: { classId: school.classId },
    body: { version: version ?? (await numbers()).version, wrongIds },
  });
const tara = (rest = `Ravi,${father},,`) => `07,Tara Menon,VI B,${rest}`;

describe('an import', () => {
  it('field case 16: siblings with one mobile are two students and one parent, once', async () => {
    const rows = [tara(), `08,Om Menon,UKG,Ravi,${father.slice(3)},,`];
    expect(await upload(...rows)).toMatchObject({ added: 2, newNumbers: 1, newClasses: ['UKG'] });
    expect(await upload(...rows)).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
    const links = world.db.selectFrom('guardianships').where('schoolId', '=', school.id);
    const [first, ...others] = await links.select(['userId', 'isPrimary']).execute();
    expect(first.isPrimary).toBe(true);
    expect(others).toEqual([first]);
  });

  it('changes nothing in a preview, which names what would change', async () => {
    await upload(tara());
    const next = await preview(`07,Tara R Menon,7 A,Ravi,${father},Uma,${mother}`, '09,,2,,,,');
    expect(next).toMatchObject({ changed: 1, problems: [{ row: 3, column: 'Name' }] });
    expect(next.differences[0].changes.map(change => change.kind)).toEqual([
      'name',
      'class',
      'guardian',
    ]);
    expect(await students()).toMatchObject([{ name: 'Tara Menon', className: '6-B' }]);
  });

  it('updates by admission number, even once a spreadsheet has dropped its zero', async () => {
    await upload(tara());
    await upload(`7,Tara Menon,7 A,Ravi Menon,${father},,`);
    const [student, ...others] = await students();
    expect([student, others]).toMatchObject([{ admissionNo: '07', className: '7-A' }, []]);
    expect(await peopleOf(student)).toMatchObject([{ name: 'Ravi Menon' }]);
  });

  it("joins a class of the school's own spelling", async () => {
    await school.addClass('Std III a');
    expect(await upload('1,Ira Bose,3-A,,,,')).toMatchObject({ added: 1, newClasses: [] });
  });

  it("never gives one child's record to another who has the same number", async () => {
    await upload(tara());
    const other = await preview(`07,Zain Ali,6 B,Imran,${mother},,`);
    expect(other).toMatchObject({
      added: 0,
      changed: 0,
      problems: [{ code: 'different_student' }],
    });
  });

  it('tells namesakes with no admission number apart by their parents', async () => {
    const rows = [`,Om Das,6 B,Ravi,${father},,`, `,Om Das,6 B,,,Uma,${mother}`];
    await upload(rows[0]);
    expect(await upload(rows[1], rows[0])).toMatchObject({ added: 1, unchanged: 1 });
  });

  it('keeps corrections made by hand, and still knows the student', async () => {
    await upload(tara());
    const [student] = await students();
    const corrected = { name: 'Thara Nair', admissionNo: '70' };
    await admin.call(studentsApi.update, {
      params: { studentId: student.id },
      body: { ...student, ...corrected },
    });
    await admin.call(guardiansApi.updateGuardian, {
      params: { guardianshipId: (await peopleOf(student))[0].id },
      body: { name: 'Ravi Nair', relation: 'father', phone: mother },
    });
    expect(await upload(tara())).toMatchObject({ added: 0, changed: 0 });
    expect(await students()).toMatchObject([corrected]);
    expect(await peopleOf(student)).toMatchObject([{ name: 'Ravi Nair', phone: mother }]);
  });

  it('revives no removed or blocked guardian, under any number', async () => {
    await upload(tara());
    const [student] = await students();
    const params = { studentId: student.id };
    await admin.call(guardiansApi.remove, {
      params: { guardianshipId: (await peopleOf(student))[0].id },
    });
    const block = { name: 'Uma', phone: mother, reason: 'Court order' };
    await admin.call(guardiansApi.block, { params, body: block });
    await upload(tara(`R Menon,${father},U Menon,${mother}`));
    await upload(tara(`Ravi,${world.newPhone()},Uma,${world.newPhone()}`));
    expect(await peopleOf(student)).toEqual([]);
  });

  it('leaves a withdrawn student withdrawn', async () => {
    await upload(tara());
    const params = { studentId: (await students())[0].id };
    await admin.call(studentsApi.withdraw, { params, body: { on: world.today } });
    expect(await upload(tara())).toMatchObject({ added: 0, changed: 0 });
    expect(await students()).toEqual([]);
  });

  it('takes 5,000 rows, and then moves them all up a class', async () => {
    const rows = (grade: number) =>
      Array.from(
        { length: 5000 },
        (_, n) =>
          `${n + 1},Child ${n},${grade + (n % 10)} ${'ABCDEFGHIJK'[n % 11]},F ${n},${9_820_000_000 + n},M ${n},${9_830_000_000 + n}`,
      );
    expect(await upload(...rows(1))).toMatchObject({ added: 5000, newNumbers: 10_000 });
    expect(await upload(...rows(2))).toMatchObject({ added: 0, changed: 5000, newNumbers: 0 });
    const { classes } = await admin.call(schoolsApi.get);
    expect(classes.reduce((sum, { studentCount }) => sum + studentCount, 0)).toBe(5000);
  });
});

describe("confirming a class's numbers", () => {
  const reads = (person, { id }) => person.call(guardiansApi.list, { params: { studentId: id } });

  it('is what first lets a number see the child', async () => {
    await upload(tara());
    const [student] = await students();
    const parent = await world.signIn({ phone: father, role: 'parent' });
    await expect(reads(parent, student)).rejects.toMatchObject({ status: 404 });
    expect((await admin.call(rosterApi.unconfirmed)).classes).toMatchObject([{ name: '6-B' }]);
    await confirm();
    expect(await reads(parent, student)).toMatchObject({ people: [{ isPrimary: true }] });
    expect((await admin.call(rosterApi.unconfirmed)).classes).toEqual([]);
  });

  it('is needed again for a number in a later import, of which the primary then hears', async () => {
    await upload(tara());
    await confirm();
    const parent = await world.signIn({ phone: father });
    await upload(tara(`Ravi,${father},Uma,${mother}`));
    expect((await numbers()).students).toMatchObject([{ numbers: [{ phone: mother }] }]);
    await confirm();
    expect((await parent.takeNotices()).map(notice => notice.body).join()).toContain('Uma');
  });

  it('strikes a wrong number for good, and lets a corrected file give the right one', async () => {
    await upload(tara());
    await confirm([(await numbers()).students[0].numbers[0].guardianshipId]);
    await upload(tara());
    const [student] = await students();
    expect(await peopleOf(student)).toMatchObject([{ name: 'Ravi', phone: null }]);
    await upload(tara(`Ravi,${mother},,`));
    expect(await peopleOf(student)).toMatchObject([{ phone: mother, status: 'unconfirmed' }]);
  });

  it('never confirms a number that arrived after the list was read', async () => {
    await upload(tara());
    const { version } = await numbers();
    await upload(tara(`Ravi,${mother},,`));
    await expect(confirm([], version)).rejects.toMatchObject({ code: 'roster_list_changed' });
    expect((await numbers()).students[0].numbers).toMatchObject([{ phone: mother }]);
  });

  it("is closed to another school's admin", async () => {
    await upload(tara());
    const { version } = await numbers();
    admin = (await world.createSchool()).admin;
    await expect(numbers()).rejects.toMatchObject({ status: 404 });
    await expect(confirm([], version)).rejects.toMatchObject({ status: 404 });
  });
});
