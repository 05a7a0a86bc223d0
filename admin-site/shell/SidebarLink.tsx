import type { Icon } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { Link, matchPath, useLocation } from 'react-router';

import { ICON_SIZES } from '@/constants/layout';

import classes from './shell.module.css';

interface SidebarLinkProps {
  to: string;
  label: string;
  icon: Icon;
  /** Paths outside `to` that belong to this section. */
  relatedPaths?: string[];
  /** Hidden when 0. */
  count?: number;
}

export function SidebarLink({
  to,
  label,
  icon: LinkIcon,
  relatedPaths = [],
  count = 0,
}: SidebarLinkProps): ReactElement {
  const { pathname } = useLocation();
  const isCurrent = [to, ...relatedPaths].some((path) => matchPath({ path, end: path === '/' }, pathname));
  return (
    <Link to={to} className={classes.link} aria-current={isCurrent ? 'page' : undefined}>
      <LinkIcon size={ICON_SIZES.md} aria-hidden />
      {label}
      {count > 0 && <span className={classes.linkCount}>{count}</span>}
    </Link>
  );
}
