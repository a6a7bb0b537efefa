import { addDays } from 'date-fns';
import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getMembershipIds,
  getVisibleText,
  test,
} from '../browser';
import {
  getSyncStrip,
  goOffline,
  goOnline,
  reopenApp,
  waitForServiceWorker,
} from '../browser/offline';

const getStatus = (page) => page.getByTestId('viewer-status').filter({ visible: true });

for (const elapsedDays of [0, 30]) {
  test(`Check 11: after ${elapsedDays} days the app reopens offline, and an offline RSVP syncs`, async ({
    server,
    openApp,
  }) => {
    const group = await createTestGroup(server, { memberCount: 1 });
    const [member] = group.members;
    const { id } = await group.createMatchday();
    const firstPage = await openApp(member, '/', { serviceWorkers: 'allow' });
    await expect(getButton(firstPage, 'In')).toBeVisible();
    await waitForServiceWorker(firstPage);
    await goOffline(firstPage);
    await firstPage.context().clock.setSystemTime(addDays(Date.now(), elapsedDays));

    const page = await reopenApp(firstPage);
    await expect(getVisibleText(page, 'Tuesday Football')).toBeVisible();
    await getButton(page, 'In').click();
    await getVisibleText(page, 'Campo da Luz').click();
    await expect(getSyncStrip(page)).toContainText('Offline, 1 waiting to send');
    await expect(getStatus(page)).toContainText('Will send');
    await auditScreen(page, 'offline-matchday');
    await goOnline(page);

    await expect(getStatus(page)).toContainText("You're in");
    await expect(getSyncStrip(page)).toBeHidden();
    const { confirmed } = await member.get(`/matchdays/${id}`);
    expect(getMembershipIds(confirmed)).toEqual([member.membershipId]);
  });
}

test('a queued In that finds the game full shows a toast and the waitlist', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const [member, otherMember] = group.members;
  const { id } = await group.createMatchday({ spotLimit: 2 }, [group.admin]);
  const page = await openApp(member, `/matchday/${id}`);
  await expect(getButton(page, 'In')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'In').click();
  await otherMember.put(`/matchdays/${id}/rsvp`, { status: 'in' });

  await goOnline(page);

  await expect(page.getByRole('alert')).toContainText(
    "The game filled up first. You're number 1 on the waitlist.",
  );
  await expect(getStatus(page)).toContainText('1st on the waitlist');
  await expect(getSyncStrip(page)).toBeHidden();
  await auditScreen(page, 'offline-spots-full');
});

test('the app opens on cached data while every request hangs', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const firstPage = await openApp(group.admin);
  await expect(getVisibleText(firstPage, 'Tuesday Football')).toBeVisible();
  await firstPage.context().route('**', (route) => {
    if (!['xhr', 'fetch'].includes(route.request().resourceType())) return route.continue();
  });

  const page = await reopenApp(firstPage);

  await expect(getVisibleText(page, 'Tuesday Football')).toBeVisible();
});

test('an RSVP made while the server is down is sent when it returns', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const { id } = await group.createMatchday();
  const page = await openApp(group.admin, `/matchday/${id}`);
  await expect(getButton(page, 'In')).toBeVisible();

  await server.restart(async () => {
    await getButton(page, 'In').click();
    await expect(getSyncStrip(page)).toContainText('Offline, 1 waiting to send');
  });

  await expect(getStatus(page)).toContainText("You're in");
  await expect(getSyncStrip(page)).toBeHidden();
});
