import { checkHealthEndpoint } from '@/domain/health/health-endpoints';
import { AdminClient } from '@/publishing/admin-client';

import { runCommand } from './command/run-command';
import { signInEditor } from './command/sign-in-editor';

runCommand(async () => {
  const { checks } = await new AdminClient(await signInEditor()).sendRequest(checkHealthEndpoint, { body: {} });
  for (const { service, error } of checks) console.log(`${service}: ${error ?? 'ok'}`);
  if (checks.some(({ error }) => error !== null)) process.exitCode = 1;
});
