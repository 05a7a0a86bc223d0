import { checkHealthEndpoint } from '@/domain/health/health-endpoints';

import { createTestServer } from '../support/test-server';

const server = createTestServer();

async function checkHealth() {
  const editor = await server.createMember({ isEditor: true });
  return (await server.sendRequest(checkHealthEndpoint, { body: {} }, editor)).checks;
}

test('reports each working service without an error', async () => {
  expect(await checkHealth()).toEqual([
    { service: 'Firestore', error: null },
    { service: 'Bucket', error: null },
    { service: 'SMTP', error: null },
  ]);
});

test('names the service that failed and the cause', async () => {
  jest.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('Invalid login: 535'));

  expect(await checkHealth()).toContainEqual({ service: 'SMTP', error: 'Invalid login: 535' });
});

test('leaves no object in the bucket', async () => {
  await checkHealth();

  expect(await server.dependencies.objectStore.listKeys('')).toEqual([]);
});
