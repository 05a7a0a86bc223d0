/** The problems that managers bring most often, each in fewer words than its label. */
export const COMMON_TEXT_BY_SITUATION_ID: ReadonlyMap<string, string> = new Map([
  ['avoiding-conversation', 'I’m dreading a conversation'],
  ['do-it-myself', 'I keep doing it all myself'],
  ['stalled-decision', 'We can’t make up our minds'],
  ['schedule-focus', 'I have no time to think'],
  ['former-peers', 'I now manage my friends'],
]);

export const COMMON_SITUATION_IDS = [...COMMON_TEXT_BY_SITUATION_ID.keys()];
