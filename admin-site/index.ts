import { initializeSiteAuth, startSite } from './start-site';

startSite(initializeSiteAuth());
