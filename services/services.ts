import type { AppServices } from './app-services';
import { type CoreServices, loadCoreServices, type Session } from './core-services';

/** Everything that hooks and screens can use. Each session has its own, so no state passes between accounts. */
export type Services = CoreServices;

export async function loadServices(app: AppServices, session: Session): Promise<Services> {
  const core = await loadCoreServices(app, session);
  return { ...core };
}
