// `configure-zod` must run before any module creates a schema.
import './configure-zod';
import './theme/site.css';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { initializeApp } from 'firebase/app';
import { type Auth, browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { setNonce } from 'get-nonce';
import { createRoot } from 'react-dom/client';

import { adminApiUrl, pageSettings, rootElement } from './page-settings';
import { EditorSession } from './session/editor-session';
import { SessionContext } from './session/SessionContext';
import { Site } from './shell/Site';
import { resolveCssVariables } from './theme/css-variables';
import { theme } from './theme/theme';

export function initializeSiteAuth(): Auth {
  const app = initializeApp({ apiKey: pageSettings.firebaseApiKey });
  return initializeAuth(app, { persistence: browserLocalPersistence });
}

export function startSite(auth: Auth): void {
  const session = new EditorSession({ auth, apiUrl: adminApiUrl });
  // A dialog locks scrolling with a `<style>` element that does not go through `getStyleNonce`.
  setNonce(pageSettings.nonce);

  createRoot(rootElement).render(
    <MantineProvider
      theme={theme}
      defaultColorScheme="auto"
      cssVariablesResolver={resolveCssVariables}
      getStyleNonce={() => pageSettings.nonce}
    >
      <Notifications position="top-center" />
      <SessionContext value={session}>
        <Site />
      </SessionContext>
    </MantineProvider>,
  );
}
