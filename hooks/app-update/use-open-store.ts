import { openURL } from 'expo-linking';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useOpenStore(): { openStore(): void; hasFailed: boolean } {
  const { storeUrl } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function openStore(): void {
    setHasFailed(false);
    openURL(storeUrl).catch(() => setHasFailed(true));
  }

  return { openStore, hasFailed };
}
