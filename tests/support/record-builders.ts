import type { Commitment, CommitmentSource } from '@/domain/practice/commitment';
import type { Review, ReviewSchedule } from '@/domain/review/review';
import {
  type Bookmark,
  buildProgressId,
  type Follow,
  type Highlight,
  type LearningSession,
  type Progress,
  type SavedTitle,
} from '@/domain/sync/records';

const VERSION_DEFAULTS = { updatedAt: 1000, deviceId: 'device-a' };
const DELETABLE_DEFAULTS = { ...VERSION_DEFAULTS, createdAt: 1000, deletedAt: null };

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  const { itemId = 'test-title', itemType = 'audio' } = overrides;
  return {
    ...VERSION_DEFAULTS,
    kind: 'progress',
    id: buildProgressId(itemType, itemId),
    itemId,
    itemType,
    courseId: null,
    position: '18',
    percent: 10,
    completed: false,
    completedAt: overrides.completed ? 1000 : null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<LearningSession> = {}): LearningSession {
  return {
    ...VERSION_DEFAULTS,
    kind: 'session',
    id: 'session-1',
    itemId: 'test-title',
    startedAt: 1000,
    seconds: 300,
    localDate: '2027-03-01',
    ...overrides,
  };
}

export function buildHighlight(overrides: Partial<Highlight> = {}): Highlight {
  return {
    ...DELETABLE_DEFAULTS,
    kind: 'highlight',
    id: 'highlight-1',
    titleId: 'test-title',
    cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:22)',
    contentVersion: 'v1',
    chapterName: 'Chapter 1',
    text: 'Hand over the outcome.',
    color: 'yellow',
    note: null,
    ...overrides,
  };
}

export function buildBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  return {
    ...DELETABLE_DEFAULTS,
    kind: 'bookmark',
    id: 'bookmark-1',
    itemId: 'test-title',
    itemType: 'audio',
    courseId: null,
    position: '90',
    percent: 50,
    chapterName: 'Chapter 2',
    excerpt: '',
    ...overrides,
  };
}

export function buildCommitmentSource(overrides: Partial<CommitmentSource> = {}): CommitmentSource {
  return {
    itemId: 'test-title',
    itemName: 'Test Title',
    sectionName: 'Chapter 1',
    passage: 'Hand over the outcome.',
    location: { format: 'ebook', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:22)', contentVersion: 'v1' },
    ...overrides,
  };
}

export function buildCommitment(overrides: Partial<Commitment> = {}): Commitment {
  return {
    ...DELETABLE_DEFAULTS,
    kind: 'commitment',
    id: 'commitment-1',
    source: buildCommitmentSource(),
    action: 'Let Sam run the planning meeting.',
    localDate: '2027-03-01',
    reminderMinute: null,
    promptedDate: null,
    outcome: null,
    note: '',
    ...overrides,
  };
}

export function buildSavedTitle(overrides: Partial<SavedTitle> = {}): SavedTitle {
  const { titleId = 'test-title' } = overrides;
  return { ...DELETABLE_DEFAULTS, kind: 'savedTitle', id: titleId, titleId, ...overrides };
}

export function buildFollow(overrides: Partial<Follow> = {}): Follow {
  const { authorId = 'ada-stone' } = overrides;
  return { ...DELETABLE_DEFAULTS, kind: 'follow', id: authorId, authorId, authorName: 'Ada Stone', ...overrides };
}

export function buildSchedule(overrides: Partial<ReviewSchedule> = {}): ReviewSchedule {
  return { reviewedDate: '2027-02-26', dueDate: '2027-03-01', stability: 2.3, difficulty: 2.1, ...overrides };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  const state = { schedule: buildSchedule(), retiredDate: null };
  return { ...VERSION_DEFAULTS, kind: 'review', id: 'highlight-1', ...state, ...overrides };
}
