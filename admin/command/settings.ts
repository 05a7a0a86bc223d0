import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import type { z } from 'zod';

import { parseSettings } from '@/domain/common/validation';

type Environment = Record<string, string | undefined>;

/** Written by `npm run dev`. */
const SETTINGS_FILE_PATH = path.resolve(__dirname, '../../.env.admin');

/** These select a Google Cloud project although the settings file does not contain them. */
const GOOGLE_SETTING_NAMES = ['GOOGLE_APPLICATION_CREDENTIALS', 'GOOGLE_CLOUD_PROJECT'];

/**
 * Returns all of the file's settings, or none when the environment has another value for any of them. Merging could
 * send a production password to an emulator, or make a production command write to one.
 */
export function selectFileSettings(fileSettings: Environment, environment: Environment): Environment {
  const settingNames = [...Object.keys(fileSettings), ...GOOGLE_SETTING_NAMES];
  const isOverridden = settingNames.some((name) => name in environment && environment[name] !== fileSettings[name]);
  return isOverridden ? {} : fileSettings;
}

/** Validates a command's settings. They are left in `process.env`, where the Admin SDK reads the emulator hosts. */
export function loadSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync(SETTINGS_FILE_PATH)) {
    Object.assign(process.env, selectFileSettings(parseEnv(readFileSync(SETTINGS_FILE_PATH, 'utf8')), process.env));
  }
  return parseSettings(schema, process.env);
}
