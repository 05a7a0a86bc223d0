import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { SwitchRow } from '../ui/SwitchRow';

export function WifiOnlySwitch(): ReactElement {
  const { settings } = useServices().downloads;
  return (
    <SwitchRow
      icon="wifi-outline"
      label="Download on Wi-Fi only"
      isOn={useStore(settings).isWifiOnly}
      onChange={(isWifiOnly) => settings.setState({ isWifiOnly })}
    />
  );
}
