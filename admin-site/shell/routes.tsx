import type { RouteObject } from 'react-router';

import { CrashPage, NotFoundPage } from './FallbackPages';
import { SiteLayout } from './SiteLayout';
import { NEW_AUTHOR_PATH } from '../authors/author-form';
import { AuthorPanel, NewAuthorPanel, NoAuthorPanel } from '../authors/AuthorPanels';
import { AuthorsPage } from '../authors/AuthorsPage';
import { CatalogPage } from '../catalog/CatalogPage';
import { CompanionPage } from '../companion/CompanionPage';
import { NewCoursePage } from '../courses/NewCoursePage';
import { ItemPage } from '../item/ItemPage';
import { RulesPage } from '../rules/RulesPage';
import { ShelvesPage } from '../shelves/ShelvesPage';
import { SituationsPage } from '../situations/SituationsPage';
import { TopicsPage } from '../topics/TopicsPage';

const pageRoutes: RouteObject[] = [
  { index: true, Component: CatalogPage },
  {
    Component: AuthorsPage,
    children: [
      { path: 'authors', Component: NoAuthorPanel },
      { path: 'authors/:authorId', Component: AuthorPanel },
      { path: NEW_AUTHOR_PATH, Component: NewAuthorPanel },
    ],
  },
  { path: 'courses/new', Component: NewCoursePage },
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
