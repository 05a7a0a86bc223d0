import { createInProcessServer } from './in-process-server';

export type TestServer = ReturnType<typeof createInProcessServer>;
export type TestMember = Awaited<ReturnType<TestServer['createMember']>>;

const servers: TestServer[] = [];
afterAll(() => Promise.all(servers.map((server) => server.closeServer())));

/** Creates an in-process server that is closed after the file's last test. */
export function createTestServer(...options: Parameters<typeof createInProcessServer>) {
  const server = createInProcessServer(...options);
  servers.push(server);
  return server;
}
