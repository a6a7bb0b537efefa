import { createTestGroup, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body with the content type %s counts as no body',
  async (contentType) => {
    const group = await createTestGroup(server);
    const { id } = await group.createMatchday();

    const { body } = await group.admin.request('POST', `/matchdays/${id}/cancel`, undefined, {
      'Content-Type': contentType,
    });

    expect(body.state).toBe('cancelled');
  },
);
