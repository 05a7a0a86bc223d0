import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ContentLayout } from './ContentLayout';
import type { StackParamList } from './routes';
import { MemberLayout, PublicLayout } from './screen-layouts';
import { TabNavigator } from './TabNavigator';
import { AssessmentResultScreen } from '../screens/AssessmentResultScreen';
import { AssessmentScreen } from '../screens/AssessmentScreen';
import { AuthorScreen } from '../screens/AuthorScreen';
import { ContactUsScreen } from '../screens/ContactUsScreen';
import { CourseScreen } from '../screens/CourseScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FollowUpScreen } from '../screens/FollowUpScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { PasskeysScreen } from '../screens/PasskeysScreen';
import { PastSeasonsScreen } from '../screens/PastSeasonsScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { ReminderScreen } from '../screens/ReminderScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { ShelfScreen } from '../screens/ShelfScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SituationScreen } from '../screens/SituationScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';
import { TitleDetailScreen } from '../screens/TitleDetailScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/** These screens animate like modals and remain cards, so that a screen opened from one is an ordinary push on iOS. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** From iOS 26 a swipe anywhere on the screen goes back, which conflicts with dragging a slider. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** With `getComponent`, Metro's `inlineRequires` evaluates a screen and its libraries when it first opens. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group screenLayout={({ children }) => <PublicLayout>{children}</PublicLayout>}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TitleDetail" getComponent={() => TitleDetailScreen} />
        <Stack.Screen name="Author" getComponent={() => AuthorScreen} />
        <Stack.Screen name="Shelf" getComponent={() => ShelfScreen} />
        <Stack.Screen name="Situation" getComponent={() => SituationScreen} />
        <Stack.Screen name="Course" getComponent={() => CourseScreen} />
        <Stack.Screen name="Assessment" getComponent={() => AssessmentScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="AssessmentResult" getComponent={() => AssessmentResultScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="PastSeasons" getComponent={() => PastSeasonsScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        <Stack.Screen name="Plans" getComponent={() => PlansScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} options={MODAL_OPTIONS} />
      </Stack.Group>
      <Stack.Group screenLayout={({ children }) => <ContentLayout>{children}</ContentLayout>}>
        <Stack.Screen name="Reader" getComponent={() => ReaderScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Lesson" getComponent={() => LessonScreen} options={EDGE_SWIPE_OPTIONS} />
      </Stack.Group>
      <Stack.Group screenLayout={({ children }) => <MemberLayout>{children}</MemberLayout>}>
        <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Stack.Screen name="Journal" getComponent={() => JournalScreen} />
        <Stack.Screen name="FollowUp" getComponent={() => FollowUpScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
        <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
        <Stack.Screen name="Passkeys" getComponent={() => PasskeysScreen} />
        <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
        <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="ContactUs" getComponent={() => ContactUsScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
