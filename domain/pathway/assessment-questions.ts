import { z } from 'zod';

export const goalSchema = z.enum([
  'feedback',
  'focus',
  'decisions',
  'delegation',
  'resilience',
  'coaching',
  'strategy',
  'trust',
]);
export type Goal = z.infer<typeof goalSchema>;

/** The goals that the assessment also rates as habits, in question order. */
export const HABITS = ['feedback', 'focus', 'decisions', 'delegation', 'resilience', 'coaching'] as const;
export type Habit = (typeof HABITS)[number];

export const roleSchema = z.enum(['contributor', 'manager', 'director', 'founder']);
export type Role = z.infer<typeof roleSchema>;

export const stageSchema = z.enum(['emerging', 'developing', 'established', 'executive']);
export type Stage = z.infer<typeof stageSchema>;

/** One possible answer, and what it adds to the score. An answer's `value` is the index of its option. */
export interface AnswerOption {
  label: string;
  role?: Role;
  stagePoints?: number;
  goalPoints?: Partial<Record<Goal, number>>;
}

export interface Question {
  id: string;
  kind: 'choice' | 'slider';
  sectionName: string;
  prompt: string;
  options: readonly AnswerOption[];
}

/** Exceeds the points that all other answers can give one goal, so the chosen goal always ranks first. */
const MAIN_GOAL_POINTS = 10;

export const FREQUENCY_LABELS = ['Almost never', 'Rarely', 'Sometimes', 'Often', 'Almost always'];

export function getHabitQuestionId(habit: Habit): string {
  return `${habit}-habit`;
}

/** The less often the statement is true, the more points its goal gets. */
function createHabitQuestion(habit: Habit, prompt: string): Question {
  const options = FREQUENCY_LABELS.map((label, index) => ({
    label,
    goalPoints: { [habit]: FREQUENCY_LABELS.length - 1 - index },
  }));
  return { id: getHabitQuestionId(habit), kind: 'slider', sectionName: 'Your habits', prompt, options };
}

export const QUESTIONS: readonly Question[] = [
  {
    id: 'role',
    kind: 'choice',
    sectionName: 'Your work',
    prompt: 'Which is closest to your role today?',
    options: [
      { label: 'I lead projects, without direct reports', role: 'contributor' },
      { label: 'I manage a team', role: 'manager' },
      { label: 'I lead other managers', role: 'director' },
      { label: 'I run the organization', role: 'founder' },
    ],
  },
  {
    id: 'experience',
    kind: 'choice',
    sectionName: 'Your work',
    prompt: 'How long have you been leading people?',
    options: [
      { label: 'Less than a year, or not yet', stagePoints: 0 },
      { label: 'One to three years', stagePoints: 1 },
      { label: 'Four to nine years', stagePoints: 2 },
      { label: 'Ten years or more', stagePoints: 3 },
    ],
  },
  {
    id: 'team-size',
    kind: 'choice',
    sectionName: 'Your work',
    prompt: 'How many people depend on your decisions?',
    options: [
      { label: 'Up to 4', stagePoints: 0 },
      { label: '5 to 15', stagePoints: 1 },
      { label: '16 to 75', stagePoints: 2 },
      { label: 'More than 75', stagePoints: 3 },
    ],
  },
  {
    id: 'main-goal',
    kind: 'choice',
    sectionName: 'Your goals',
    prompt: 'Which one skill would make the next three months easier?',
    options: [
      { label: 'Saying difficult things well', goalPoints: { feedback: MAIN_GOAL_POINTS } },
      { label: 'Keeping time for real thinking', goalPoints: { focus: MAIN_GOAL_POINTS } },
      { label: 'Deciding before I feel certain', goalPoints: { decisions: MAIN_GOAL_POINTS } },
      { label: 'Letting others own the work', goalPoints: { delegation: MAIN_GOAL_POINTS } },
      { label: 'Keeping my head under pressure', goalPoints: { resilience: MAIN_GOAL_POINTS } },
    ],
  },
  {
    id: 'team-need',
    kind: 'choice',
    sectionName: 'Your goals',
    prompt: 'If your colleagues could ask you for one thing, what would it be?',
    options: [
      { label: 'A clearer direction', goalPoints: { strategy: 3 } },
      { label: 'More follow-through', goalPoints: { trust: 3 } },
      { label: 'Help with their own growth', goalPoints: { coaching: 3 } },
      { label: 'The truth about how they’re doing', goalPoints: { feedback: 3 } },
    ],
  },
  createHabitQuestion('feedback', 'When work falls short, I say so within a week.'),
  createHabitQuestion('focus', 'My most important task gets an unbroken hour of my day.'),
  createHabitQuestion('decisions', 'I make the call before people have to chase me for it.'),
  createHabitQuestion('delegation', 'Work that I hand over stays handed over.'),
  createHabitQuestion('resilience', 'After a hard day, I can switch off and sleep.'),
  createHabitQuestion('coaching', 'When someone brings me a problem, I ask before I advise.'),
  {
    id: 'aspiration',
    kind: 'choice',
    sectionName: 'Looking ahead',
    prompt: 'A year from now, what do you hope people say about you?',
    options: [
      { label: '“We always know what matters.”', goalPoints: { strategy: 2 } },
      { label: '“Their word is good.”', goalPoints: { trust: 2 } },
      { label: '“I got better working with them.”', goalPoints: { coaching: 2 } },
      { label: '“Nothing rattles them.”', goalPoints: { resilience: 2 } },
    ],
  },
];
