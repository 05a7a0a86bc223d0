import { runProcess, runScript } from '../stack/processes';
import { startBrowserStack, startDatabaseStack } from '../stack/test-stack';

const [suiteName = '', ...runnerArguments] = process.argv.slice(2);

function runJest(...projectNames: string[]): Promise<void> {
  return runProcess('jest', [...runnerArguments, '--selectProjects', ...projectNames]);
}

function runPlaywright(projectName: string): Promise<void> {
  return runProcess('playwright', ['test', ...runnerArguments, '--project', projectName]);
}

runScript(async () => {
  switch (suiteName) {
    case 'all':
      await runJest('unit', 'ios', 'android');
      await startBrowserStack();
      await runJest('api');
      return runPlaywright('e2e');
    case 'unit':
      return runJest('unit');
    case 'screens':
      return runJest('ios', 'android');
    case 'api':
    case 'integration':
      await startDatabaseStack();
      return runJest(suiteName);
    case 'e2e':
    case 'corpus':
      await startBrowserStack();
      return runPlaywright(suiteName);
    default:
      throw new Error(`unknown suite "${suiteName}"`);
  }
});
