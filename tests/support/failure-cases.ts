import { getAccountEndpoint } from '@/domain/account/account';
import type { Endpoint } from '@/domain/api/endpoint';
import { listPasskeysEndpoint } from '@/domain/auth/passkeys';
import { getSubscriptionEndpoint, listPurchasesEndpoint } from '@/domain/billing/billing';
import {
  getAuthorEndpoint,
  getItemEndpoint,
  listNewestByAuthorsEndpoint,
  listRelatedItemsEndpoint,
  listTopicsEndpoint,
  lookUpItemsEndpoint,
  searchAuthorsEndpoint,
  searchCatalogEndpoint,
} from '@/domain/catalog/catalog-endpoints';
import { listSuggestionsEndpoint, listThreadsEndpoint } from '@/domain/companion/companion-endpoints';
import { getAuthorQuotationEndpoint, listIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';

import { buildTitle } from './catalog-builders';

export const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';
export const TITLE_NAME = buildTitle().name;

export const SCREEN_ERROR = 'That didn’t load';
const INLINE_ERROR = 'Something went wrong. Please try again.';

export interface FailureCase {
  name: string;
  path: string;
  /** The button that opens a sheet. */
  sheetButton?: string;
  endpoint: Endpoint;
  /** Limits the failure to requests whose body contains this text. */
  bodyText?: string;
  errorText?: string;
  /** Appears only once the request has succeeded. */
  loadedText: string | RegExp;
}

export const FAILURE_CASES: FailureCase[] = [
  {
    name: 'Home, account',
    path: '',
    endpoint: getAccountEndpoint,
    errorText: 'Your details didn’t load',
    loadedText: 'Maya',
  },
  {
    name: 'Home, Continue learning',
    path: '',
    endpoint: getItemEndpoint,
    errorText: INLINE_ERROR,
    loadedText: /left$/,
  },
  {
    name: 'Home, followed authors',
    path: '',
    endpoint: listNewestByAuthorsEndpoint,
    errorText: 'Followed authors didn’t load',
    loadedText: 'New from authors you follow',
  },
  {
    name: 'Home, newest items',
    path: '',
    endpoint: searchCatalogEndpoint,
    errorText: 'The catalog didn’t load',
    loadedText: 'Unrelated Title',
  },
  {
    name: 'Home, storefront',
    path: '',
    endpoint: getStorefrontEndpoint,
    errorText: 'The catalog didn’t load',
    loadedText: 'What’s on your plate?',
  },
  {
    name: 'Catalog, storefront',
    path: 'catalog',
    endpoint: getStorefrontEndpoint,
    errorText: 'The shelves didn’t load',
    loadedText: 'All titles',
  },
  { name: 'Situation', path: 'situations/too-busy', endpoint: getStorefrontEndpoint, loadedText: 'Too busy to lead' },
  { name: 'Shelf', path: 'shelves/basics', endpoint: getStorefrontEndpoint, loadedText: 'The basics' },
  {
    name: 'Home, first sync',
    path: '',
    endpoint: syncEndpoint,
    errorText: 'Your progress didn’t load',
    loadedText: /^Continue/,
  },
  { name: 'Daily review', path: 'review', endpoint: syncEndpoint, loadedText: 'You highlighted' },
  { name: 'Progress', path: 'progress', endpoint: syncEndpoint, loadedText: 'Day streak' },
  { name: 'Library, first sync', path: 'library', endpoint: syncEndpoint, loadedText: TITLE_NAME },
  { name: 'Journal', path: 'journal', endpoint: syncEndpoint, loadedText: 'Nothing tried yet' },
  { name: 'Follow-up', path: 'journal/unknown', endpoint: syncEndpoint, loadedText: 'This commitment is gone' },
  { name: 'Pathway', path: 'pathway', endpoint: syncEndpoint, loadedText: 'Take the assessment' },
  { name: 'Assessment result', path: 'seasons/unknown/result', endpoint: syncEndpoint, loadedText: 'No result here' },
  { name: 'Past seasons', path: 'seasons', endpoint: syncEndpoint, loadedText: 'No past seasons yet' },
  { name: 'Catalog', path: 'catalog', endpoint: searchCatalogEndpoint, loadedText: TITLE_NAME },
  { name: 'Topic sheet', path: 'catalog', sheetButton: 'Topic', endpoint: listTopicsEndpoint, loadedText: 'Any topic' },
  {
    name: 'Author sheet',
    path: 'catalog',
    sheetButton: 'Author',
    endpoint: searchAuthorsEndpoint,
    loadedText: 'Any author',
  },
  {
    name: 'Author',
    path: 'authors/ada-stone',
    endpoint: getAuthorEndpoint,
    loadedText: 'Ada writes about delegation.',
  },
  { name: 'Author, titles', path: 'authors/ada-stone', endpoint: searchCatalogEndpoint, loadedText: TITLE_NAME },
  { name: 'Title Detail', path: 'titles/test-title', endpoint: getItemEndpoint, loadedText: TITLE_NAME },
  {
    name: 'Title Detail, key ideas',
    path: 'titles/sequel',
    endpoint: listIdeasEndpoint,
    errorText: 'The key ideas didn’t load',
    loadedText: 'Headline 1',
  },
  {
    name: 'Title Detail, related titles',
    path: 'titles/test-title',
    endpoint: listRelatedItemsEndpoint,
    errorText: 'Related titles didn’t load',
    loadedText: 'The Sequel',
  },
  {
    name: 'Author, quotation',
    path: 'authors/ada-stone',
    endpoint: getAuthorQuotationEndpoint,
    errorText: 'The quotation didn’t load',
    loadedText: '“Quotation 1”',
  },
  { name: 'Reader, title', path: 'titles/test-title/read', endpoint: getItemEndpoint, loadedText: /^Listen/ },
  { name: 'Reader, book', path: 'titles/test-title/read', endpoint: createMediaUrlEndpoint, loadedText: /\d%/ },
  { name: 'Player, title', path: 'titles/test-title/listen', endpoint: getItemEndpoint, loadedText: 'Read from here' },
  {
    name: 'Player, sync map',
    path: 'titles/test-title/listen?startSec=1',
    endpoint: createMediaUrlEndpoint,
    bodyText: SYNC_MAP_KEY,
    errorText: 'The text didn’t load.',
    loadedText: 'Name the moment.',
  },
  { name: 'Course', path: 'courses/test-course', endpoint: getItemEndpoint, loadedText: 'Start course' },
  {
    name: 'Lesson, course',
    path: 'courses/test-course/lessons/test-course-lesson-1',
    endpoint: getItemEndpoint,
    loadedText: /^Lesson 1 of/,
  },
  {
    name: 'Lesson, files',
    path: 'courses/test-course/lessons/test-course-lesson-1',
    endpoint: createMediaUrlEndpoint,
    loadedText: /Name the moment/,
  },
  { name: 'Companion', path: 'companion', endpoint: listSuggestionsEndpoint, loadedText: 'What are you facing?' },
  {
    name: 'Conversations sheet',
    path: 'companion',
    sheetButton: 'Past conversations',
    endpoint: listThreadsEndpoint,
    loadedText: 'No conversations yet',
  },
  { name: 'Library, Reading', path: 'library', endpoint: lookUpItemsEndpoint, loadedText: TITLE_NAME },
  { name: 'Library, Saved', path: 'library?section=saved', endpoint: lookUpItemsEndpoint, loadedText: TITLE_NAME },
  {
    name: 'Library, Bookmarks',
    path: 'library?section=bookmarks',
    endpoint: lookUpItemsEndpoint,
    loadedText: new RegExp(TITLE_NAME),
  },
  {
    name: 'Library, Highlights',
    path: 'library?section=highlights',
    endpoint: lookUpItemsEndpoint,
    errorText: 'Book names didn’t load',
    loadedText: new RegExp(TITLE_NAME),
  },
  {
    name: 'Library, Purchased',
    path: 'library?section=purchased',
    endpoint: listPurchasesEndpoint,
    loadedText: 'No purchases yet',
  },
  {
    name: 'Profile',
    path: 'profile',
    endpoint: getAccountEndpoint,
    errorText: 'Your details didn’t load',
    loadedText: 'Maya',
  },
  {
    name: 'Edit profile',
    path: 'profile/edit',
    endpoint: getAccountEndpoint,
    errorText: 'Your details didn’t load',
    loadedText: 'Save changes',
  },
  { name: 'Subscription', path: 'profile/subscription', endpoint: getSubscriptionEndpoint, loadedText: 'Change plan' },
  {
    name: 'Plans',
    path: 'plans',
    endpoint: getSubscriptionEndpoint,
    errorText: 'We couldn’t check your plan',
    loadedText: 'Visionary',
  },
  {
    name: 'Plans, title',
    path: 'plans?itemId=test-title',
    endpoint: getItemEndpoint,
    errorText: 'This title’s offers didn’t load',
    loadedText: 'Buy this title once',
  },
  { name: 'Passkeys', path: 'profile/passkeys', endpoint: listPasskeysEndpoint, loadedText: 'Skip the password' },
];
