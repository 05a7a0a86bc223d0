import path from 'node:path';

import { runProcess, runScript } from '../stack/processes';
import { startBrowserStack } from '../stack/test-stack';

runScript(async () => {
  const [outputDirectory, ...runnerArguments] = process.argv.slice(2);
  if (!outputDirectory) {
    throw new Error('usage: npm run capture:screenshots -- <outputDirectory> [Playwright arguments]');
  }

  await startBrowserStack();
  await runProcess('playwright', ['test', ...runnerArguments, '--project', 'screenshots'], {
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  });
});
