import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatalogFilters } from '@/domain/catalog/catalog-endpoints';
import type { RoutePosition } from '@/services/anchors/route-anchor';
import type { PlansTrigger } from '@/services/billing/offers';
import type { LibrarySection } from '@/services/library/library-sections';

export type TabParamList = {
  Home: undefined;
  Catalog: Omit<CatalogFilters, 'text'> | undefined;
  Pathway: undefined;
  /** `passage` is selected book text to ask about, and `question` is a draft to show as it is. */
  Companion:
    { scope?: 'book' | 'author' | 'general'; scopeId?: string; passage?: string; question?: string } | undefined;
  Library: { section?: LibrarySection } | undefined;
};

/** The locked content that opened Plans, which opens after a purchase. */
export interface LockedRequest extends RoutePosition {
  /** The sample's screen is below Plans, and a purchase returns to it. */
  isFromSample?: boolean;
  isDownload?: boolean;
  lessonId?: string;
  isVisit?: boolean;
}

interface SampleRequest {
  /** Opens the item's sample, also for a guest, unless the account includes the format. */
  isSample?: boolean;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TitleDetail: { titleId: string };
  Author: { authorId: string };
  Shelf: { shelfId: string };
  /** `stepId` opens that step above the page. */
  Situation: { pageId: string; stepId?: string };
  /**
   * Without a target it resumes. `cfi` visits a position, and `markedCfiRange` also marks that passage. `startCfi`
   * moves the reading position, and `audioSec` moves it to the sentence narrated at those whole-book seconds.
   */
  Reader: { titleId: string } & Omit<RoutePosition, 'startSec'> & SampleRequest;
  /**
   * Plays from `startSec`, or resumes. With `isVisit`, `startSec` leaves the stored position alone.
   * `keepsPlaybackState` only shows the loaded title, playing or paused.
   */
  Player: { titleId: string; isVisit?: boolean; keepsPlaybackState?: boolean } & Pick<
    RoutePosition,
    'startSec' | 'contentVersion'
  > &
    SampleRequest;
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string; startSec?: number; isVisit?: boolean } & SampleRequest;
  Assessment: undefined;
  AssessmentResult: { pathwayId: string };
  PastSeasons: undefined;
  Progress: undefined;
  Journal: undefined;
  FollowUp: { commitmentId: string };
  Review: undefined;
  /** `itemId` and `format` name what was locked. `itemId` alone offers that title for a one-off purchase. */
  Plans: ({ itemId?: string } & Omit<PlansTrigger, 'item'> & LockedRequest) | undefined;
  /**
   * With `isContinuation`, success returns to the screen that asked for it; otherwise it leads to Home. `isPurchase`
   * starts on the sign-up form.
   */
  SignIn: { isContinuation?: boolean; isPurchase?: boolean } | undefined;
  Profile: undefined;
  EditProfile: undefined;
  Passkeys: undefined;
  Subscription: undefined;
  Reminder: undefined;
  ContactUs: undefined;
  DeleteAccount: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
