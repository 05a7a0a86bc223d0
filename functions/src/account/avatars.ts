import { hash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { AVATAR_SIZE_PX, MAX_AVATAR_BYTES } from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { PUBLIC_KEY_PREFIX } from '@/domain/media/media';

import type { ServerDependencies } from '../dependencies';
import type { ObjectStore } from '../storage/object-store';

const UPLOAD_URL_LIFETIME_SEC = 120;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** A member has one upload key, so abandoned uploads do not accumulate. */
function getUploadKey(uid: string): string {
  return `avatar-uploads/${hash('sha256', uid)}`;
}

/** The hash lets deletion find a member's avatars and keeps the uid out of public URLs. */
function getAvatarPrefix(uid: string): string {
  return `${PUBLIC_KEY_PREFIX}avatars/${hash('sha256', uid)}/`;
}

async function readAvatarUpload(objectStore: ObjectStore, uid: string): Promise<Uint8Array> {
  const byteCount = (await objectStore.getObjectSize(getUploadKey(uid))) ?? 0;
  if (byteCount > MAX_AVATAR_BYTES) {
    throw new ApiError(413, 'avatar_too_large', `avatar is ${byteCount} bytes; the limit is ${MAX_AVATAR_BYTES}`);
  }
  const content = await objectStore.readObject(getUploadKey(uid));
  if (!content) throw new ApiError(400, 'file_missing', `uid "${uid}" has no uploaded avatar`);
  return content;
}

/** Encoding again also removes metadata, such as where the photo was taken. */
async function encodeAvatar(content: Uint8Array): Promise<Buffer> {
  try {
    const image = sharp(content, { autoOrient: true });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format is "${format}"`);
    return await image.resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX).flatten({ background: 'white' }).jpeg().toBuffer();
  } catch (error) {
    throw new ApiError(422, 'invalid_avatar', `avatar must be a JPEG, PNG or WebP image: ${error}`);
  }
}

export function createAvatarUploadUrl(objectStore: ObjectStore, uid: string): Promise<string> {
  return objectStore.createUploadUrl(getUploadKey(uid), UPLOAD_URL_LIFETIME_SEC);
}

/** Moves the member's upload to a new public key and returns its URL. A refused upload is deleted. */
export async function publishAvatar(objectStore: ObjectStore, uid: string): Promise<string> {
  try {
    const key = `${getAvatarPrefix(uid)}${randomUUID()}.jpg`;
    await objectStore.writeObject(key, await encodeAvatar(await readAvatarUpload(objectStore, uid)), 'image/jpeg');
    return objectStore.getPublicUrl(key);
  } finally {
    await objectStore.deleteObject(getUploadKey(uid));
  }
}

export async function deleteUnusedAvatars({ auth, objectStore }: ServerDependencies, uid: string): Promise<void> {
  const [{ photoURL }, keys] = await Promise.all([auth.getUser(uid), objectStore.listKeys(getAvatarPrefix(uid))]);
  await Promise.all(keys.filter((key) => !photoURL?.endsWith(key)).map((key) => objectStore.deleteObject(key)));
}

export async function deleteAllAvatars(objectStore: ObjectStore, uid: string): Promise<void> {
  const keys = [getUploadKey(uid), ...(await objectStore.listKeys(getAvatarPrefix(uid)))];
  await Promise.all(keys.map((key) => objectStore.deleteObject(key)));
}
