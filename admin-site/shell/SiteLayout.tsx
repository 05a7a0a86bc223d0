import { ModalsProvider } from '@mantine/modals';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import classes from './shell.module.css';
import { Sidebar } from './Sidebar';

export function SiteLayout(): ReactElement {
  return (
    <ModalsProvider>
      <div className={classes.layout}>
        <Sidebar />
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
      <ScrollRestoration />
    </ModalsProvider>
  );
}
