import type { RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './FallbackPages';
import { SiteLayout } from './SiteLayout';

const pageRoutes: RouteObject[] = [{ path: '*', Component: NotFoundPage }];

export const routes: RouteObject[] = [
  { Component: SiteLayout, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
];
