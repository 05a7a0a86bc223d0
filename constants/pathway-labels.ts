import type { Goal, Role, Stage } from '@/domain/pathway/assessment-questions';

export const GOAL_LABELS: Record<Goal, string> = {
  feedback: 'Feedback',
  focus: 'Focus',
  decisions: 'Decisions',
  delegation: 'Delegation',
  resilience: 'Resilience',
  coaching: 'Coaching',
  strategy: 'Strategy',
  trust: 'Trust',
};

export const ROLE_LABELS: Record<Role, string> = {
  contributor: 'Contributor',
  manager: 'Manager',
  director: 'Director',
  founder: 'Founder',
};

export const STAGE_LABELS: Record<Stage, string> = {
  emerging: 'Emerging leader',
  developing: 'Developing leader',
  established: 'Established leader',
  executive: 'Executive',
};
