import { registerRootComponent } from 'expo';
import { z } from 'zod';

import type { Adapters } from '@/services/session/adapters';
import { SessionManager } from '@/services/session/session-manager';

import { App } from './App';

// By default zod compiles an object schema at its third parse, which does not pay for the few values that a launch reads.
z.config({ jitWarmup: 100 });

/** Starts the app on the adapters that an entry point hands in. */
export function startApp(adapters: Adapters): SessionManager {
  const sessionManager = new SessionManager(adapters);
  void sessionManager.startFirstSession();
  registerRootComponent(() => <App sessionManager={sessionManager} />);
  return sessionManager;
}
