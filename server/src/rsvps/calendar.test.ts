import { createTestGroup, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Returns the calendar file's content lines, unfolded. */
async function fetchCalendarLines(groupOptions, matchdayFields) {
  const { admin, createMatchday } = await createTestGroup(server, groupOptions);
  const { id } = await createMatchday(matchdayFields);
  const file = String(await admin.get(`/matchdays/${id}/calendar`));
  return file.replaceAll('\r\n ', '').split('\r\n');
}

test('a summer kickoff at 20:00 in Lisbon is written as 19:00 UTC', async () => {
  const lines = await fetchCalendarLines(
    {},
    { startsAt: '2027-03-30T20:00:00+01:00', matchLengthMin: 90 },
  );

  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART:20270330T190000Z', 'DTEND:20270330T203000Z']),
  );
});

test("users' text stays text", async () => {
  const lines = await fetchCalendarLines(
    { name: 'São João; A,B\\n' },
    { venue: 'Pitch 2\r\nEND:VEVENT\r\nBEGIN:VEVENT\r\nATTENDEE;CN=x:mailto:x@example.com' },
  );

  expect(lines.filter((line) => /^(BEGIN:VEVENT|SUMMARY|LOCATION|ATTENDEE)/.test(line))).toEqual([
    'BEGIN:VEVENT',
    'SUMMARY:São João\\; A\\,B\\\\n',
    'LOCATION:Pitch 2 END:VEVENT BEGIN:VEVENT ATTENDEE\\;CN=x:mailto:x@example.com',
  ]);
});
