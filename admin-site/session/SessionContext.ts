import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account, EditorSession, SessionState } from './editor-session';

export const SessionContext = createContext<EditorSession | null>(null);

export function useSession(): EditorSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useAccount(): Account {
  const { status, account } = useSessionState();
  if (!account) throw new Error(`useAccount was called with session status "${status}"`);
  return account;
}
