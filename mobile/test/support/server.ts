import axios from 'axios';

/** The URLs, sessions, ids and screens of the server that the global setup seeded. */
export const seed = JSON.parse(process.env.FULLSIDE_TEST_SEED);

const createApiClient = (session) =>
  axios.create({ baseURL: seed.apiUrl, headers: { Authorization: `Bearer ${session.token}` } });

/**
 * Creates a group that `seed.sessions.member` administers. A test that writes uses one, since both
 * platforms read the seeded group concurrently.
 */
export async function createGroup({ matchdayCount }) {
  const client = createApiClient(seed.sessions.member);
  const group = { name: 'Sunday Five', currency: 'EUR', timeZone: 'America/Sao_Paulo' };
  const groupId = (await client.post('/groups', group)).data.id;
  const startsAt = '2027-01-17T13:00:00Z';
  const matchday = { startsAt, venue: 'Park', spotLimit: 10, teamCount: 2, matchLengthMin: 60 };
  const matchdayIds = [];
  while (matchdayIds.length < matchdayCount)
    matchdayIds.push((await client.post(`/groups/${groupId}/matchdays`, matchday)).data.id);
  return { groupId, matchdayIds };
}

export async function fetchMatchday(matchdayId) {
  return (await createApiClient(seed.sessions.member).get(`/matchdays/${matchdayId}`)).data;
}

/** Rejects until the mail to `email` has arrived. */
export async function fetchSignInCode(email) {
  const { data: html } = await axios.get(seed.inboxUrl);
  return new RegExp(`<b>(\\d{6})[^<]*</b> to ${email}`).exec(html)[1];
}
