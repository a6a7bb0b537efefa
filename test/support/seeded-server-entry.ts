import { startControlPage } from '@fullside/dev/server';
import { seedAllStates } from './seeded-screens';
import { startTestServer } from './test-server';

const server = await startTestServer();
const { inbox, clock, runSweep } = server;
const controlPage = await startControlPage({ port: 0, inbox, clock, onClockChange: runSweep });
process.on('disconnect', () => void Promise.all([controlPage.close(), server.close()]));

const { admin, member, ids, screens } = await seedAllStates(server);
process.send?.({
  apiUrl: server.url,
  inboxUrl: controlPage.url,
  sessions: { admin: admin.session, member: member.session },
  ids,
  screens,
});
