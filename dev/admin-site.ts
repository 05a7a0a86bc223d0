import { connectAuthEmulator } from 'firebase/auth';

import { initializeSiteAuth, startSite } from '@/admin-site/start-site';

import { getDevUrls } from './addresses';

const auth = initializeSiteAuth();
connectAuthEmulator(auth, getDevUrls().auth, { disableWarnings: true });
startSite(auth);
