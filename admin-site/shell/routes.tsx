import type { RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './FallbackPages';
import { SiteLayout } from './SiteLayout';
import { CatalogPage } from '../catalog/CatalogPage';
import { ItemPage } from '../item/ItemPage';

const pageRoutes: RouteObject[] = [
  { index: true, Component: CatalogPage },
  { path: 'items/:itemId/:tabId?', Component: ItemPage },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  { Component: SiteLayout, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
];
