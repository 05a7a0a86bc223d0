import type { RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './FallbackPages';
import { SiteLayout } from './SiteLayout';
import { CatalogPage } from '../catalog/CatalogPage';
import { CompanionPage } from '../companion/CompanionPage';
import { ItemPage } from '../item/ItemPage';

const pageRoutes: RouteObject[] = [
  { index: true, Component: CatalogPage },
  { path: 'items/:itemId/:tabId?', Component: ItemPage },
  { path: 'companion', Component: CompanionPage },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  { Component: SiteLayout, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
];
