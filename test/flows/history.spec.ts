import { subDays } from 'date-fns';
import {
  auditScreen,
  createComebackResult,
  createSolidPhoto,
  createTestGroup,
  expect,
  getButton,
  getVisibleText,
  test,
  uploadCover,
} from '../browser';

async function createCancelledMatchday(group, startsAt) {
  const { id } = await group.createMatchday({ startsAt });
  await group.admin.post(`/matchdays/${id}/cancel`, { reason: 'Pitch flooded' });
}

test('an empty history leads a member to the matchdays', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const page = await openApp(group.members[0], `/group/${group.id}/history`);
  await expect(getVisibleText(page, 'No results yet')).toBeVisible();
  await auditScreen(page, 'history-empty');

  await getButton(page, 'See upcoming matchdays').click();

  await expect(page).toHaveURL(new RegExp(`/group/${group.id}$`));
});

test("history groups matchdays by the date in the group's zone", async ({ server, openApp }) => {
  const { group, bruno } = await createComebackResult(server);
  await createCancelledMatchday(group, '2027-01-12T09:00:00Z');
  await createCancelledMatchday(group, '2027-01-05T20:00:00Z');
  server.clock.set('2027-01-13T12:00Z');

  const page = await openApp(bruno, `/group/${group.id}/history`, { timezoneId: 'Asia/Tokyo' });

  await expect(page.getByRole('heading', { name: /2027$/ })).toHaveText([
    'Tue 12 Jan 2027',
    'Tue 5 Jan 2027',
  ]);
  await expect(page.getByTestId('history-entry')).toHaveText([
    /Orange3Blue2.*Bruno3 goals/,
    /Cancelled/,
    /Cancelled/,
  ]);
  await auditScreen(page, 'history');
});

test('an entry loads a thumbnail and opens its result', async ({ server, openApp }) => {
  const { group, ana, matchday } = await createComebackResult(server);
  const page = await openApp(ana, `/group/${group.id}/history`);
  const photoRequest = page.waitForRequest('**/photos/*');
  await uploadCover(ana, matchday.id, await createSolidPhoto('green'));
  expect((await photoRequest).url()).toContain('size=thumbnail');

  await page.getByTestId('history-entry').click();

  await expect(page.getByRole('group', { name: 'Orange 3–2 Blue' })).toBeVisible();
});

test('Show more loads the older matchdays', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { pro: true });
  for (let dayCount = 1; dayCount <= 16; dayCount++)
    await createCancelledMatchday(group, subDays(server.clock.now(), dayCount));
  const page = await openApp(group.admin, `/group/${group.id}/history`);
  await expect(page.getByTestId('history-entry')).toHaveCount(15);

  await getButton(page, 'Show more').click();

  await expect(page.getByTestId('history-entry')).toHaveCount(16);
  await expect(getButton(page, 'Show more')).toBeHidden();
});
