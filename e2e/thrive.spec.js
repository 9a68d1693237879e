// Thrive sessions, with the manager and the employee on a device each.
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support/index.js';

const listed = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

async function pair(server) {
  const manager = await server.addPerson({ role: 'manager', displayName: 'Priya' });
  return { manager, employee: await server.addPerson({ managerId: manager.id, displayName: 'Maya' }) };
}

async function scheduled(server) {
  const { manager, employee } = await pair(server);
  const scheduledAt = new Date().toISOString();
  const { id } = await manager.post('/thrive-sessions', { employeeId: employee.id, scheduledAt });
  return { manager, employee, address: `thrive/sessions/${id}`, path: `/thrive-sessions/${id}` };
}

async function addItem(page, noun, text) {
  await field(page, `New ${noun}`).fill(text);
  await button(page, `Add ${noun}`).click();
  await expect(field(page, `New ${noun}`)).toHaveValue('');
}

async function saveNotes(page, title) {
  await button(page, `Save ${title.toLowerCase()}`).click();
  await expect(page.getByText(`${title} saved`)).toBeVisible();
}

test('a manager runs a session, and the employee reads all but the private notes', async ({
  page,
  server,
  anotherDevice,
}) => {
  const { manager, employee } = await pair(server);
  await signIn(page, manager, 'thrive');
  await button(page, 'Schedule a session').click();
  await expect(page.getByRole('radio', { name: 'Maya' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Schedule').click();

  await button(page, 'Change the time').click();
  await page.getByLabel('Time', { exact: true }).fill('15:30');
  await expectAccessible(page);
  await button(page, 'Move session').click();
  await addItem(page, 'agenda item', 'Budget');
  await addItem(page, 'agenda item', 'Workload');
  await button(page, 'Remove Budget').click();
  await button(page, 'Remove').click();
  await addItem(page, 'action', 'Book leave');
  await field(page, 'Private notes').fill('Seems tired');
  await saveNotes(page, 'Private notes');
  await expectAccessible(page);
  await button(page, 'Mark complete').click();
  await expect(button(page, 'Reopen session')).toBeVisible();

  const theirs = await anotherDevice();
  await signIn(theirs, employee, 'thrive');
  await expect(theirs.getByText('Nothing scheduled')).toBeVisible();
  await expect(button(theirs, 'Schedule a session')).toBeHidden();
  await theirs.getByRole('radio', { name: 'Past' }).click();
  const completed = button(theirs, /Priya Tomorrow at 15:30 Completed/);
  await completed.waitFor();
  await expectAccessible(theirs);
  await completed.click();
  await expect(listed(theirs, 'Agenda')).toHaveText([/Workload/]);
  await expect(listed(theirs, 'Agreed actions')).toHaveText([/Book leave/]);
  await expect(field(theirs, 'Private notes')).toHaveValue('');
  await expect(field(theirs, 'New action')).toBeHidden();
});

test("when both edit the shared notes, nobody's typing is lost", async ({ page, server, anotherDevice }) => {
  const { manager, employee, address, path } = await scheduled(server);
  const theirs = await anotherDevice();
  await signIn(page, manager, address);
  await signIn(theirs, employee, address);
  await field(page, 'Shared notes').fill('Hire in March');
  await field(theirs, 'Shared notes').fill('Holiday in May');

  // The employee's device learns of the manager's save only by having its own refused.
  await theirs.route(`**${path}`, async (route) => {
    if (route.request().method() === 'PATCH') await saveNotes(page, 'Shared notes');
    await route.continue();
  });
  await button(theirs, 'Save shared notes').click();
  await expect(theirs.getByText('Priya changed these notes')).toBeVisible();
  await theirs.unrouteAll({ behavior: 'wait' });
  await expect(theirs.getByText('Hire in March')).toBeVisible();
  await expect(field(theirs, 'Shared notes')).toHaveValue('Holiday in May');
  await expectAccessible(theirs);

  await button(theirs, 'Keep both').click();
  await saveNotes(theirs, 'Shared notes');
  expect((await manager.get(path)).sharedNotes).toBe('Hire in March\nHoliday in May');
});

test("notes that can't be saved offline are still there after a reload", async ({ page, server }) => {
  const { employee, address, path } = await scheduled(server);
  await signIn(page, employee, address);
  await field(page, 'Private notes').fill('Ask about the course');
  await goOffline(page);
  await button(page, 'Save private notes').click();
  await expect(page.getByRole('alert')).toContainText('this needs a connection');

  await goOnline(page);
  await page.reload();
  await saveNotes(page, 'Private notes');
  expect((await employee.get(path)).privateNotes).toEqual({ [employee.id]: 'Ask about the course' });
});

test('cancelling asks first, and moves the session to Past for the employee', async ({ page, server }) => {
  const { manager, employee, address, path } = await scheduled(server);
  await signIn(page, manager, address);
  await button(page, 'Cancel session').click();
  await button(page, 'Keep it').click();
  expect((await employee.get(path)).status).toBe('scheduled');

  await button(page, 'Cancel session').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Reopen session')).toBeVisible();

  await signIn(page, employee, 'thrive');
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(button(page, /Priya Today at .* Cancelled/)).toBeVisible();
});
