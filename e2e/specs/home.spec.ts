import { button, expect, expectAccessible, screenshot, shown, test } from '../support';

test('each role gets its four tabs and SOS, and a teacher who is a parent sees their child', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const teacher = await school.addStaff('teacher', 'Farida Khan');
  await school.addFamily({ name: 'Zoya Khan', parent: teacher });
  const roles = [
    ['admin', school.admin, ['Home', 'Dashboard', 'Students', 'More']],
    ['security', await school.addStaff('security'), ['Home', 'Scanner', 'Verify', 'Board']],
    ['teacher', teacher, ['Home', 'Attendance', 'Board', 'Messages']],
    ['parent', (await school.addFamily()).parent, ['Home', 'Updates', 'Messages', 'More']],
    ['volunteer', await world.signIn({ role: 'volunteer' }), ['Home', 'Volunteer', 'Map', 'More']],
    ['student', await world.signIn({ role: 'student' }), ['Home', 'Journey', 'Map', 'More']],
  ];

  for (const [role, person, tabs] of roles) {
    const page = await openApp(person);
    await expect(page.getByRole('tab')).toHaveText(tabs);
    await expect(button(page, 'SOS')).toBeVisible();
    await expect(shown(page, 'No trusted contacts yet')).toBeVisible();
    if (role === 'teacher') {
      await expect(shown(page, 'Zoya Khan')).toBeVisible();
    }
    await screenshot(page, `home-${role}`);
    await expectAccessible(page);
    await page.close();
  }
});
