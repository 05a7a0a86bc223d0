import path from 'node:path';

import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions, getSiteBuildOptions } from './build-options';

buildSync({ ...getFunctionsBuildOptions(__dirname), logLevel: 'info' });
buildSync({ ...getSiteBuildOptions(__dirname, path.join(__dirname, '../admin-site/index.ts')), logLevel: 'info' });
