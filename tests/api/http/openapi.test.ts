import { createTestServer } from '../support/test-server';

const server = createTestServer();

async function fetchPaths() {
  return (await (await server.fetch('http://api.test/v1/openapi.json')).json()).paths;
}

test('the member API’s document asks for a token on a member route', async () => {
  expect((await fetchPaths())['/v1/sync'].post.security).toEqual([{ memberToken: [] }]);
});

test('the member API’s document asks for no token on a public route', async () => {
  expect((await fetchPaths())['/v1/catalog'].get.security).toEqual([]);
});
