import { registerRootComponent } from 'expo';
import { z } from 'zod';

import type { Adapters } from '@/services/session/adapters';
import { SessionManager } from '@/services/session/session-manager';

import { App } from './App';

// zod would compile each object schema at its third parse, which slows a launch. Stored records use `z.compile` instead.
z.config({ jitless: true });

/** Starts the app on the adapters that an entry point hands in. */
export function startApp(adapters: Adapters): SessionManager {
  const sessionManager = new SessionManager(adapters);
  void sessionManager.startFirstSession();
  registerRootComponent(() => <App sessionManager={sessionManager} />);
  return sessionManager;
}
