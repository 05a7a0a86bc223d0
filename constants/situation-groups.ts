/** The groups of the server's situation taxonomy, in the order in which they are listed. */
export const SITUATION_GROUPS = [
  { id: 'conversations', name: 'Hard conversations', icon: 'chatbubbles-outline' },
  { id: 'team', name: 'Leading a team', icon: 'people-outline' },
  { id: 'delegation', name: 'Delegating', icon: 'hand-right-outline' },
  { id: 'coaching', name: 'Growing people', icon: 'leaf-outline' },
  { id: 'decisions', name: 'Deciding', icon: 'git-branch-outline' },
  { id: 'focus', name: 'Time and focus', icon: 'timer-outline' },
  { id: 'pressure', name: 'Under pressure', icon: 'pulse-outline' },
  { id: 'trust', name: 'Trust', icon: 'ribbon-outline' },
  { id: 'meetings', name: 'Meetings', icon: 'calendar-outline' },
  { id: 'hiring', name: 'Hiring', icon: 'person-add-outline' },
  { id: 'change', name: 'Change', icon: 'sync-outline' },
  { id: 'strategy', name: 'Direction', icon: 'compass-outline' },
  { id: 'upward', name: 'Managing up', icon: 'trending-up-outline' },
  { id: 'other', name: 'Everything else', icon: 'ellipsis-horizontal-circle-outline' },
] as const;

export type SituationGroup = (typeof SITUATION_GROUPS)[number];

/** A group that this release does not list belongs to `other`. */
export function getSituationGroup(groupId: string): SituationGroup {
  return SITUATION_GROUPS.find(({ id }) => id === groupId) ?? getSituationGroup('other');
}
