import type { Plan } from '@/domain/billing/plans';

export const TEST_PASSWORD = 'cairnway-dev';

export interface TestLogin {
  email: string;
  displayName: string;
  plan: Plan;
  emailVerified?: boolean;
  isEditor?: boolean;
}

export const TEST_LOGINS = {
  visionary: { email: 'visionary@cairnway.test', displayName: 'Maya', plan: 'visionary' },
  strategist: { email: 'strategist@cairnway.test', displayName: 'Jonas', plan: 'strategist' },
  explorer: { email: 'explorer@cairnway.test', displayName: 'Amara', plan: 'explorer' },
  noPlan: { email: 'no-plan@cairnway.test', displayName: 'Theo', plan: 'none' },
  unverified: { email: 'unverified@cairnway.test', displayName: 'Lena', plan: 'explorer', emailVerified: false },
  editor: { email: 'editor@cairnway.test', displayName: 'Rafael', plan: 'none', isEditor: true },
} satisfies Record<string, TestLogin>;
