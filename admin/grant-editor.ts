import { parseArgs } from 'node:util';

import { getAuth } from 'firebase-admin/auth';

import { connectToProject } from './command/connect-to-project';
import { runCommand } from './command/run-command';
import { setEditorRole } from './editor-role';

runCommand(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { revoke: { type: 'boolean' } } });
  const email = positionals[0]?.trim().toLowerCase();
  if (!email || positionals.length > 1) throw new Error('Usage: npm run grant:editor -- <email> [--revoke]');

  const app = connectToProject();
  await setEditorRole(getAuth(app), email, !values.revoke);
  console.log(`${email} is ${values.revoke ? 'no longer' : 'now'} an editor in ${app.options.projectId}.`);
});
