import { createTestGroup, expect, getVisibleText, test } from '../browser';

async function openMatchday(server, openApp) {
  const group = await createTestGroup(server, { memberCount: 1 });
  const { id } = await group.createMatchday();
  const page = await openApp(group.members[0], `/matchday/${id}`);
  await expect(getVisibleText(page, '0 of 10 in')).toBeVisible();
  return {
    group,
    page,
    answerIn: () => group.admin.put(`/matchdays/${id}/rsvp`, { status: 'in' }),
  };
}

test("another player's answer appears without a reload", async ({ server, openApp }) => {
  const { page, answerIn } = await openMatchday(server, openApp);

  await answerIn();

  await expect(page.getByTestId('list-confirmed')).toContainText('Ana');
});

test('the screen catches up after a server restart', async ({ server, openApp }) => {
  const { page, answerIn } = await openMatchday(server, openApp);

  await server.restart();
  await answerIn();

  await expect(page.getByTestId('list-confirmed')).toContainText('Ana');
});

test("a removed member's group disappears from the list", async ({ server, openApp }) => {
  const { id, admin, members } = await createTestGroup(server, { memberCount: 1 });
  const page = await openApp(members[0]);
  await expect(getVisibleText(page, 'Tuesday Football')).toBeVisible();

  await admin.delete(`/groups/${id}/members/${members[0].membershipId}`);

  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();
});
