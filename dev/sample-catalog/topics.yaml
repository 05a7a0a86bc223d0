# The topics that a title or a course may have. Members filter the catalog by them.
topics:
  - Change
  - Character
  - Coaching
  - Communication
  - Conflict
  - Decisions
  - Delegation
  - Feedback
  - Focus
  - Habits
  - Hiring
  - New managers
  - Resilience
  - Strategy
  - Trust
