import { runProcess, runScript } from '../stack/processes';
import { startBrowserStack, startDatabaseStack } from '../stack/test-stack';

const [suiteName = '', ...runnerArguments] = process.argv.slice(2);

function runJest(...projectNames: string[]): Promise<void> {
  return runProcess('jest', [...runnerArguments, '--selectProjects', ...projectNames]);
}

function runPlaywright(projectName: string, ...options: string[]): Promise<void> {
  return runProcess('playwright', ['test', ...runnerArguments, ...options, '--project', projectName]);
}

/** A filter in `runnerArguments` may match tests of only one project. Playwright's `dependencies` would ignore it. */
async function runEndToEndTests(): Promise<void> {
  await runPlaywright('e2e', '--pass-with-no-tests');
  await runPlaywright('exclusive', '--pass-with-no-tests');
}

/** The suite has two runners. `--grep` selects Playwright, and any other argument selects Jest. */
async function runIntegrationSuite(): Promise<void> {
  const hasGrep = runnerArguments.some((argument) => argument.startsWith('--grep'));
  const runsPlaywright = hasGrep || runnerArguments.length === 0;
  await (runsPlaywright ? startBrowserStack() : startDatabaseStack());
  if (!hasGrep) await runJest('integration');
  if (runsPlaywright) await runPlaywright('integration');
}

runScript(async () => {
  switch (suiteName) {
    case 'all':
      await runJest('unit', 'ios', 'android');
      await startBrowserStack();
      await runJest('api');
      return runEndToEndTests();
    case 'unit':
      return runJest('unit');
    case 'screens':
      return runJest('ios', 'android');
    case 'api':
      await startDatabaseStack();
      return runJest('api');
    case 'integration':
      return runIntegrationSuite();
    case 'e2e':
      await startBrowserStack();
      return runEndToEndTests();
    case 'corpus':
      await startBrowserStack();
      return runPlaywright(suiteName);
    default:
      throw new Error(`unknown suite "${suiteName}"`);
  }
});
