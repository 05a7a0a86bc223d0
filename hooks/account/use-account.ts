import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';

/** Null for a guest, and for a member until this device has fetched the account once. */
export function useAccount(): Account | null {
  return useStore(useServices().account.store).account;
}
