import { seedHistory } from './seed-history';
import { TEST_LOGINS } from '../test-logins';
import { connectToEmulators, createLogin, type EmulatorClients, requestIdToken } from './create-login';
import { connectTestEditor, publishSampleCatalog } from './publish-sample-catalog';

async function createMissingLogins(clients: EmulatorClients): Promise<void> {
  const logins = Object.values(TEST_LOGINS);
  const { users } = await clients.auth.getUsers(logins.map(({ email }) => ({ email })));
  for (const login of logins) {
    if (!users.some((user) => user.email === login.email)) await createLogin(clients, login);
  }
}

/** Adds the test logins, the sample catalog and one login's history to the running backend. Repeating it changes nothing. */
export async function seedBackend(): Promise<void> {
  await createMissingLogins(connectToEmulators());
  await publishSampleCatalog(await connectTestEditor());
  await seedHistory(await requestIdToken(TEST_LOGINS.visionary.email));
}
