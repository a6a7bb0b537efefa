import { seedAllStates } from './seeded-screens';
import { startTestServer } from './test-server';

const server = await startTestServer();
process.on('disconnect', () => void server.close());

const { admin, member, ids, screens } = await seedAllStates(server);
process.send?.({
  apiUrl: server.url,
  sessions: { admin: admin.session, member: member.session },
  ids,
  screens,
});
