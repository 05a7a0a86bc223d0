import { z } from 'zod';

import { SITE_ROOT_ELEMENT_ID, type SitePageSettings } from '@/domain/admin/site-page';

export const rootElement = z.instanceof(HTMLElement).parse(document.getElementById(SITE_ROOT_ELEMENT_ID));

export const pageSettings: SitePageSettings = z
  .object({ firebaseApiKey: z.string(), nonce: z.string() })
  .parse({ ...rootElement.dataset });

/** Routes are in the URL's fragment, so the page's own path is always that of the `admin` function. */
export const adminApiUrl = location.origin + location.pathname.replace(/\/$/, '');
