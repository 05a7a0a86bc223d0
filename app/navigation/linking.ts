import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { catalogFiltersSchema } from '@/domain/catalog/catalog-endpoints';
import { librarySectionSchema } from '@/services/library/library-sections';

import type { StackParamList } from './routes';

function parseSeconds(text: string): number {
  return Math.max(0, Number(text) || 0);
}

export const LINKING_OPTIONS: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), createURL('')],
  config: {
    // `initialRouteName` puts `Tabs` under every deep link.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Catalog: {
            path: 'catalog',
            parse: { format: (text) => catalogFiltersSchema.shape.format.safeParse(text).data },
          },
          Pathway: 'pathway',
          Companion: 'companion',
          Library: { path: 'library', parse: { section: (text) => librarySectionSchema.safeParse(text).data } },
        },
      },
      TitleDetail: 'titles/:titleId',
      Author: 'authors/:authorId',
      Shelf: 'shelves/:shelfId',
      Situation: 'situations/:pageId',
      Reader: { path: 'titles/:titleId/read', parse: { audioSec: parseSeconds } },
      Player: { path: 'titles/:titleId/listen', parse: { startSec: parseSeconds } },
      Course: 'courses/:courseId',
      Lesson: { path: 'courses/:courseId/lessons/:lessonId', parse: { startSec: parseSeconds } },
      Assessment: 'assessment',
      AssessmentResult: 'seasons/:pathwayId/result',
      PastSeasons: 'seasons',
      Progress: 'progress',
      Journal: 'journal',
      FollowUp: 'journal/:commitmentId',
      Review: 'review',
      Plans: { path: 'plans', parse: { startSec: parseSeconds, audioSec: parseSeconds, nextSectionIndex: Number } },
      SignIn: 'sign-in',
      Profile: 'profile',
      EditProfile: 'profile/edit',
      Passkeys: 'profile/passkeys',
      Subscription: 'profile/subscription',
      Reminder: 'profile/reminder',
      ContactUs: 'profile/contact',
      DeleteAccount: 'profile/delete',
      Legal: 'legal/:document',
    },
  },
};

/** Returns the link that opens `path` in the app, for sharing. */
export function createDeepLink(path: `titles/${string}` | `authors/${string}`): string {
  return createURL(path);
}
