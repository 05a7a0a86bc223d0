import {
  listAdminItemsEndpoint,
  removeGuideEndpoint,
  updateCourseEndpoint,
  updateTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import { getItemStatus } from '@/domain/admin/item-status';
import { formatAuthorNames } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import { listReportsEndpoint } from '@/domain/companion/insight-endpoints';
import { SITUATIONS } from '@/domain/situations/taxonomy';
import { AdminClient } from '@/publishing/admin-client';

import { runCommand } from './command/run-command';
import { signInEditor } from './command/sign-in-editor';
import { formatReport } from './format-report';

const USAGE =
  'Usage: npm run manage:catalog -- list | unlist <id> | relist <id> | remove-guide <id> | situations | reports | token';

async function printItems(): Promise<void> {
  const { items } = await new AdminClient(await signInEditor()).sendRequest(listAdminItemsEndpoint, {});
  const lines = items.map((item) => {
    const listing = getItemStatus(item).padEnd(8);
    return `${listing}  ${item.kind.padEnd(6)}  ${item.id}  (${item.name}, by ${formatAuthorNames(item)})`;
  });
  console.log(lines.join('\n'));
}

async function setListing(itemId: string, isListed: boolean): Promise<void> {
  const client = new AdminClient(await signInEditor());
  const item = (await client.sendRequest(listAdminItemsEndpoint, {})).items.find(({ id }) => id === itemId);
  if (!item) throw new Error(`no title or course has id "${itemId}"`);

  const endpoint = item.kind === 'title' ? updateTitleEndpoint : updateCourseEndpoint;
  const result = await client.sendRequest(endpoint, { params: { itemId }, body: { isListed } });
  console.log(`${item.name} is ${result.item.isDraft ? 'still a draft' : getItemStatus(result.item)}.`);
}

async function removeGuide(itemId: string): Promise<void> {
  const client = new AdminClient(await signInEditor());
  const { outcome, item } = await client.sendRequest(removeGuideEndpoint, { params: { itemId } });
  console.log(`${item.name} ${outcome === 'unchanged' ? 'had no' : 'no longer has a'} study guide.`);
}

function printSituations(): void {
  const idLength = Math.max(...SITUATIONS.map(({ id }) => id.length));
  console.log(SITUATIONS.map(({ id, label }) => `${id.padEnd(idLength)}  ${label}`).join('\n'));
}

async function printReports(): Promise<void> {
  const client = new AdminClient(await signInEditor());
  let cursor: string | undefined;
  do {
    const { reports, items, openCount, nextCursor } = await client.sendRequest(listReportsEndpoint, {
      query: { cursor },
    });
    if (!cursor) console.log(formatCount(openCount, 'open report'));
    for (const report of reports) console.log(`\n${formatReport(report, items)}`);
    cursor = nextCursor;
  } while (cursor);
}

async function printIdToken(): Promise<void> {
  const { getIdToken } = await signInEditor();
  console.log(await getIdToken());
}

runCommand(async () => {
  const [action, itemId, ...extraArguments] = process.argv.slice(2);
  if (action === 'list') return printItems();
  if (action === 'situations') return printSituations();
  if (action === 'reports') return printReports();
  if (action === 'token') return printIdToken();
  if (!itemId || extraArguments.length > 0) throw new Error(USAGE);
  if (action === 'remove-guide') return removeGuide(itemId);
  if (action !== 'unlist' && action !== 'relist') throw new Error(USAGE);
  return setListing(itemId, action === 'relist');
});
