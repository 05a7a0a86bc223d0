import { parseArgs } from 'node:util';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { systemClock } from '@/domain/common/clock';

import { connectToProject } from './command/connect-to-project';
import { runCommand } from './command/run-command';
import { parsePlanGrant, setOperatorGrant } from './plan-grant';

const USAGE = 'Usage: npm run grant:plan -- <email> (--plan <plan> --until <YYYY-MM-DD> | --revoke)';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { plan: { type: 'string' }, until: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  const email = positionals[0]?.trim().toLowerCase();
  const hasValidOptions = values.revoke ? !values.plan && !values.until : values.plan && values.until;
  if (!email || positionals.length > 1 || !hasValidOptions) throw new Error(USAGE);

  const grant = values.revoke ? null : parsePlanGrant(values, systemClock.getNowMs());
  const app = connectToProject();
  await setOperatorGrant({ auth: getAuth(app), clock: systemClock, firestore: getFirestore(app) }, email, grant);
  const summary = grant ? `is granted ${grant.plan} through ${values.until} (UTC)` : 'has no granted plan';
  console.log(`${email} ${summary} in ${app.options.projectId}.`);
});
