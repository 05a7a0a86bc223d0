import path from 'node:path';
import { parseArgs } from 'node:util';

import { AdminClient, type AdminConnection } from '@/publishing/admin-client';
import { publishSources } from '@/publishing/pipeline/publish-sources';
import { formatJsonSummary, formatResult, formatSummary } from '@/publishing/pipeline/report';
import { findSources } from '@/publishing/sources/find-sources';

import { runCommand } from './command/run-command';
import { signInEditor } from './command/sign-in-editor';

const USAGE = `Usage: npm run publish:catalog -- [--dry-run] [--draft] [--force] [--json] <path>...

  <path>     An EPUB, an M4B, a study guide, a rules file, topics.yaml, storefront.yaml, an author, title or course directory, or a directory of these
  --dry-run  Check the files without a server or a login
  --draft    Keep new titles and courses from members until they are listed
  --force    Process files again although they are unchanged
  --json     End with one line of JSON that describes each title and course`;

/** On a terminal each status replaces the previous one. In a log each has its own line. */
function showStatus(status: string): void {
  const { stderr } = process;
  if (stderr.isTTY) {
    stderr.cursorTo(0);
    stderr.clearLine(0);
    stderr.write(status.slice(0, stderr.columns - 1));
  } else if (status) {
    console.error(status);
  }
}

/**
 * Lets publishing stop ffmpeg and remove its temporary directory before the process ends. The npm script uses
 * `node --import tsx`, because the `tsx` command kills a process that is too busy to answer a signal at once.
 */
function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new Error('\nInterrupted. Run the command again to continue.')));
  }
  return controller.signal;
}

function createClient(connection: AdminConnection, signal: AbortSignal): AdminClient {
  console.log(`Publishing to ${connection.baseUrl}`);
  return new AdminClient({ ...connection, fetch: (url, init) => connection.fetch(url, { ...init, signal }) });
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      draft: { type: 'boolean' },
      force: { type: 'boolean' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(USAGE);

  // npm takes a --dry-run or a --draft that is typed before "--" for itself, and still runs the script.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const isDraft = values.draft || process.env.npm_config_draft === 'true';
  // npm runs scripts in the repository root; INIT_CWD is where the editor typed the command.
  const sources = await findSources(positionals.map((input) => path.resolve(process.env.INIT_CWD ?? '', input)));
  const formatPosition = (index: number): string => `[${index + 1}/${sources.length}]`;

  const connection = isDryRun ? null : await signInEditor();
  const signal = createInterruptSignal();
  const results = await publishSources(sources, {
    client: connection && createClient(connection, signal),
    isDraft,
    isForced: values.force,
    signal,
    onProgress: (index, { message }) => showStatus(`${formatPosition(index)} ${message}…`),
    onResult(index, result) {
      showStatus('');
      console.log(`${formatPosition(index)} ${formatResult(result)}`);
    },
  });

  console.log(`\n${formatSummary(results)}`);
  if (isDryRun) console.log('This was a dry run: nothing was published.');
  if (values.json) console.log(formatJsonSummary(results));
  if (results.some((result) => result.outcome === 'failed')) process.exitCode = 1;
});
