import type { AppServices } from './app-services';
import { type CheckoutService, loadCheckoutService } from './billing/checkout-service';
import { type CoreServices, loadCoreServices, type Session } from './core-services';
import { loadMediaServices, type MediaServices } from './media/media-services';
import { loadPathwayService, type PathwayService } from './pathway/pathway-service';
import { loadPlaybackServices, type PlaybackServices } from './playback/playback-services';
import { loadReminderService, type ReminderService } from './reminder/reminder-service';

/** Everything that hooks and screens can use. Each session has its own, so no state passes between accounts. */
export interface Services extends CoreServices, MediaServices, PlaybackServices {
  checkout: CheckoutService;
  pathways: PathwayService;
  reminders: ReminderService;
}

export async function loadServices(app: AppServices, session: Session): Promise<Services> {
  const core = await loadCoreServices(app, session);
  const media = await loadMediaServices(core);
  const [playback, checkout, pathways, reminders] = await Promise.all([
    loadPlaybackServices({ ...core, ...media }),
    loadCheckoutService(core, core.createBillingService),
    loadPathwayService(core),
    loadReminderService(core),
  ]);
  return { ...core, ...media, ...playback, checkout, pathways, reminders };
}
