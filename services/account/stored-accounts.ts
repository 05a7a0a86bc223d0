import type { FileStore } from '../files/file-store';
import { deleteMemberFiles } from '../files/member-directories';
import type { StorageNamespace } from '../storage/storage-namespace';

interface StoredAccountsDependencies {
  createStorage(namespace: string): StorageNamespace;
  fileStore: FileStore;
}

/** What the device holds for the guest and for each member who has signed in on it. */
export class StoredAccounts {
  /** One instance per uid, so that `deleteMemberData` also blocks the late writes of an ended session. */
  private readonly storageByUid = new Map<string | null, StorageNamespace>();

  constructor(private readonly dependencies: StoredAccountsDependencies) {}

  /** Returns a member's storage, or the guest's when `uid` is null. */
  getStorage(uid: string | null): StorageNamespace {
    const namespace = uid === null ? 'guest' : `members/${uid}`;
    const storage = this.storageByUid.get(uid) ?? this.dependencies.createStorage(namespace);
    this.storageByUid.set(uid, storage);
    return storage;
  }

  listMemberUids(): Promise<string[]> {
    return this.dependencies.createStorage('members').listChildNamespaces();
  }

  /** The storage goes last, so that `listMemberUids` still names `uid` after an interruption. */
  async deleteMemberData(uid: string): Promise<void> {
    await deleteMemberFiles(this.dependencies.fileStore, uid);
    await this.getStorage(uid).destroyNamespace();
  }
}
