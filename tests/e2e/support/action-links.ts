import { DEV_PROJECT_ID, getDevUrls } from '@/dev/addresses';

type ActionType = 'VERIFY_EMAIL' | 'VERIFY_AND_CHANGE_EMAIL' | 'PASSWORD_RESET';

/** Returns the newest link of a type that the Auth emulator has issued for the account with `email`. */
export async function findActionLink(email: string, actionType: ActionType) {
  const response = await fetch(`${getDevUrls().auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: Record<'email' | 'requestType' | 'oobLink', string>[] };
  return oobCodes.findLast((code) => code.email === email && code.requestType === actionType)?.oobLink;
}

/** Opens the link outside the app, as the member would from a mail app. */
export async function openActionLink(email: string, actionType: ActionType, newPassword?: string) {
  const link = await findActionLink(email, actionType);
  if (!link) throw new Error(`email "${email}" has no link of type "${actionType}"`);

  const url = new URL(link);
  if (newPassword) url.searchParams.set('newPassword', newPassword);
  const response = await fetch(url);
  if (!response.ok) throw new Error(`link of type "${actionType}" failed with status ${response.status}`);
}
