import { getAccountEndpoint } from '@/domain/account/account';
import {
  createAvatarUploadEndpoint,
  deleteAccountEndpoint,
  deleteUnusedAvatarsEndpoint,
  exportAccountEndpoint,
  findDeletedAccountsEndpoint,
  publishAvatarEndpoint,
  sendContactMessageEndpoint,
  setPhoneNumberEndpoint,
} from '@/domain/account/account-endpoints';

import { assertRecentSignIn, findMissingUids } from './auth-users';
import { createAvatarUploadUrl, deleteUnusedAvatars, publishAvatar } from './avatars';
import { buildContactMail } from './contact-message';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { consumeClientRateLimit, consumeRateLimit } from './rate-limit';
import { readAccount } from './read-account';
import { getUserDocument } from './user-document';
import { confirmPasskeys } from '../auth/passkey-repository';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function createAccountRoutes(dependencies: ServerDependencies, catalog: CatalogRepository): Route[] {
  const { auth, clock, firestore, mailer, objectStore } = dependencies;
  return [
    createRoute(getAccountEndpoint, async ({ member }) => {
      const [account] = await Promise.all([
        readAccount(dependencies, member.uid),
        // Firebase has no event for a verification, and the app sends this request when it returns from the link.
        confirmPasskeys(dependencies, member.uid),
      ]);
      return account;
    }),

    createRoute(setPhoneNumberEndpoint, async ({ member, body }) => {
      await getUserDocument(firestore, member.uid).set({ phoneNumber: body.phoneNumber || null }, { merge: true });
      return {};
    }),

    createRoute(createAvatarUploadEndpoint, async ({ member }) => {
      await consumeRateLimit(dependencies, 'avatarUploads', member.uid);
      return { uploadUrl: await createAvatarUploadUrl(objectStore, member.uid) };
    }),

    createRoute(publishAvatarEndpoint, async ({ member }) => {
      await deleteUnusedAvatars(dependencies, member.uid);
      return { avatarUrl: await publishAvatar(objectStore, member.uid) };
    }),

    createRoute(deleteUnusedAvatarsEndpoint, async ({ member }) => {
      await deleteUnusedAvatars(dependencies, member.uid);
      return {};
    }),

    createRoute(sendContactMessageEndpoint, async ({ member, body }) => {
      await consumeRateLimit(dependencies, 'contactMessages', member.uid);
      const account = await readAccount(dependencies, member.uid);
      await mailer.sendMail(buildContactMail(dependencies.accountSettings.supportEmail, account, body.message));
      return {};
    }),

    createRoute(exportAccountEndpoint, async ({ member }) => {
      await consumeRateLimit(dependencies, 'exports', member.uid);
      return exportAccount(dependencies, await catalog.loadIndex(), member.uid);
    }),

    createRoute(deleteAccountEndpoint, async ({ member }) => {
      assertRecentSignIn(member, clock.getNowMs());
      await deleteAccount(dependencies, member);
      return {};
    }),

    createRoute(findDeletedAccountsEndpoint, async ({ body, headers }) => {
      await consumeClientRateLimit(dependencies, 'deletionChecksPerClient', headers);
      return { deletedUids: await findMissingUids(auth, body.uids) };
    }),
  ];
}
