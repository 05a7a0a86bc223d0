import { z } from 'zod';

import { emptyObjectSchema } from '@/domain/common/primitives';

import type { AccountSettings } from '../account/account-settings';
import type { Route } from '../http/route';

function createWellKnownRoute(fileName: string, content: object): Route {
  return {
    endpoint: {
      method: 'get',
      path: `/.well-known/${fileName}`,
      access: 'public',
      summary: 'Associate the app with the passkey domain',
      request: emptyObjectSchema,
      response: z.json(),
    },
    handleRequest: async () => content,
  };
}

/** iOS and Android let an app use a domain's passkeys only if that domain serves these files. */
export function createAssociationRoutes(settings: AccountSettings): Route[] {
  return [
    createWellKnownRoute('apple-app-site-association', { webcredentials: { apps: [settings.iosAppId] } }),
    createWellKnownRoute('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: settings.androidPackageName,
          sha256_cert_fingerprints: settings.androidFingerprints,
        },
      },
    ]),
  ];
}
