import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { SwitchRow } from '../ui/SwitchRow';

export function WifiOnlySwitch(): ReactElement {
  const { downloads } = useServices();
  return (
    <SwitchRow
      icon="wifi-outline"
      label="Download on Wi-Fi only"
      isOn={useStore(downloads.settingsStore).isWifiOnly}
      onChange={(isWifiOnly) => downloads.setWifiOnly(isWifiOnly)}
    />
  );
}
