import type { RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './FallbackPages';
import { SiteLayout } from './SiteLayout';
import { CatalogPage } from '../catalog/CatalogPage';
import { CompanionPage } from '../companion/CompanionPage';
import { ItemPage } from '../item/ItemPage';
import { RulesPage } from '../rules/RulesPage';
import { ShelvesPage } from '../shelves/ShelvesPage';
import { SituationsPage } from '../situations/SituationsPage';
import { TopicsPage } from '../topics/TopicsPage';

const pageRoutes: RouteObject[] = [
  { index: true, Component: CatalogPage },
  { path: 'items/:itemId/:tabId?', Component: ItemPage },
  { path: 'situations', Component: SituationsPage },
  { path: 'shelves', Component: ShelvesPage },
  { path: 'topics', Component: TopicsPage },
  { path: 'pathway-rules', Component: RulesPage },
  { path: 'companion', Component: CompanionPage },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  { Component: SiteLayout, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
];
