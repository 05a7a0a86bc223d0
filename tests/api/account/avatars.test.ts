import sharp from 'sharp';

import { deleteUnusedAvatarsEndpoint, publishAvatarEndpoint } from '@/domain/account/account-endpoints';

import { createTestImage, uploadAvatar } from '../support/account-helpers';
import { createTestServer, type TestMember, type TestServer } from '../support/test-server';

let server: TestServer;
let member: TestMember;

beforeEach(async () => {
  server = createTestServer();
  member = await server.createMember();
});

async function readImageMetadata(url: string) {
  return sharp(Buffer.from(await (await server.fetch(url)).arrayBuffer())).metadata();
}

async function listObjectUrls() {
  const { objectStore } = server.dependencies;
  return (await objectStore.listKeys('')).map((key) => objectStore.getPublicUrl(key));
}

test('serves an uploaded photo as a public 512-pixel square', async () => {
  const avatarUrl = await uploadAvatar(server, member);

  expect(await readImageMetadata(avatarUrl)).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test('removes the metadata of the photo', async () => {
  const content = await createTestImage()
    .withExif({ IFD0: { Model: 'Test camera' } })
    .toBuffer();

  expect(await readImageMetadata(await uploadAvatar(server, member, content))).not.toHaveProperty('exif');
});

test.each([
  ['text', Buffer.from('<html></html>'), 'invalid_avatar'],
  ['an empty file', Buffer.alloc(0), 'invalid_avatar'],
  ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'invalid_avatar'],
  ['a file over 5 MB', Buffer.alloc(5_000_001), 'avatar_too_large'],
])('refuses and deletes %s', async (_description, content, code) => {
  await expect(uploadAvatar(server, member, content)).rejects.toMatchObject({ code });

  expect(await listObjectUrls()).toEqual([]);
});

test('refuses to publish before an upload', async () => {
  await expect(server.sendRequest(publishAvatarEndpoint, {}, member)).rejects.toMatchObject({ code: 'file_missing' });
});

test('keeps only the avatar that the profile names', async () => {
  const photoURL = await uploadAvatar(server, member);
  await server.dependencies.auth.updateUser(member.uid, { photoURL });
  await uploadAvatar(server, member);

  await server.sendRequest(deleteUnusedAvatarsEndpoint, {}, member);

  expect(await listObjectUrls()).toEqual([photoURL]);
});

test('leaves the avatars of other members', async () => {
  const otherAvatarUrl = await uploadAvatar(server, await server.createMember());

  await server.sendRequest(deleteUnusedAvatarsEndpoint, {}, member);

  expect(await listObjectUrls()).toEqual([otherAvatarUrl]);
});
