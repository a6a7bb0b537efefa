import { startTestServer } from '@fullside/test';
import { expect, onTestFinished, test } from 'vitest';

test('docs/openapi.json matches the route schemas (regenerate it with `npm run openapi`)', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());

  const document = JSON.stringify(server.app.swagger(), null, 1);

  await expect(document).toMatchFileSnapshot('../../../docs/openapi.json');
});
