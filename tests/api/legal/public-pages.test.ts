import { DEV_ACCOUNT_SETTINGS } from '@/dev/account-settings';

import { createTestServer } from '../support/test-server';

const server = createTestServer();

async function fetchPage(path: string) {
  return (await server.fetch(`http://api.test/${path}`)).text();
}

describe.each([
  ['privacy', 'Privacy Policy'],
  ['terms', 'Terms of Use'],
  ['delete-account', 'Delete your Cairnway account'],
])('/%s', (path, title) => {
  test('shows its document to a guest', async () => {
    expect(await fetchPage(path)).toContain(`<h1>${title}</h1>`);
  });

  test('links to the support address', async () => {
    expect(await fetchPage(path)).toContain(`href="mailto:${DEV_ACCOUNT_SETTINGS.supportEmail}"`);
  });
});
