import { Logger } from './logger';

export const consoleLogger = new Logger(({ level, summary, error }) => console[level](summary, error ?? ''));
