import { IconSparkles } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { useReports } from './use-reports';
import { SidebarLink } from '../shell/SidebarLink';

export function CompanionLink(): ReactElement {
  const openCount = useReports('open').data?.openCount;
  return <SidebarLink to="/companion" label="Companion" icon={IconSparkles} count={openCount} />;
}
