import type { ObjectStore } from './object-store';

export async function readPublishedFile(objectStore: ObjectStore, fileKey: string): Promise<Uint8Array> {
  const content = await objectStore.readObject(fileKey);
  if (!content) throw new Error(`fileKey "${fileKey}" of a published item does not exist`);
  return content;
}

/** Publishing has validated the file. */
export async function readPublishedJson<Value>(objectStore: ObjectStore, fileKey: string): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await readPublishedFile(objectStore, fileKey)));
}
