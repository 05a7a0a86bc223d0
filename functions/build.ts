import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from './build-options';

buildSync({ ...getFunctionsBuildOptions(__dirname), logLevel: 'info' });
