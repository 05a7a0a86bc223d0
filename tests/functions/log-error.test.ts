import type { Auth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { systemClock } from '@/domain/common/clock';
import { Authenticator } from '@/functions/src/http/authenticate';
import { createHttpApp } from '@/functions/src/http/create-http-app';
import { createRoute } from '@/functions/src/http/route';
import { logError } from '@/functions/src/log-error';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));

const EMAIL = 'ada@example.com';

function getLastEntry(): logger.LogEntry | undefined {
  return jest.mocked(logger.write).mock.lastCall?.[0];
}

describe('logError', () => {
  test('logs the summary and the stack frames with severity ERROR', () => {
    logError('sending failed', new TypeError('invalid recipient'));

    expect(getLastEntry()).toMatchObject({
      severity: 'ERROR',
      message: expect.stringMatching(/^TypeError: sending failed\n {4}at .*log-error\.test\.ts/),
    });
  });

  test.each([{ code: 'EENVELOPE', responseCode: 550 }, { code: 'auth/internal-error' }, { code: 9 }, { status: 403 }])(
    'logs the properties %j',
    (properties) => {
      logError('sending failed', Object.assign(new Error(), properties));

      expect(getLastEntry()?.error).toEqual({ name: 'Error', ...properties });
    },
  );

  test('logs the code of a cause', () => {
    const cause = Object.assign(new Error(), { code: 'ECONNRESET' });

    logError('sending failed', new TypeError('fetch failed', { cause }));

    expect(getLastEntry()?.error.cause.code).toBe('ECONNRESET');
  });

  test('truncates a circular chain of causes', () => {
    const error = new Error();
    error.cause = error;

    logError('sending failed', error);

    expect(getLastEntry()?.error.cause.cause.cause.cause).toBeUndefined();
  });

  test.each([
    ['the message', new Error(`550 <${EMAIL}> does not exist`)],
    ['a message line with the format of a stack frame', new Error(`invalid text\n    at ${EMAIL}:10:30`)],
    ['another property', Object.assign(new Error(), { rejected: [EMAIL] })],
    ['a code that is not an identifier', Object.assign(new Error(), { code: EMAIL })],
    ['the message of a cause', new Error('fetch failed', { cause: new Error(EMAIL) })],
    ['the input of a validation error', z.strictObject({}).safeParse({ [EMAIL]: 1 }).error],
    ['a thrown string', EMAIL],
  ])('omits %s', (_, error) => {
    logError('sending failed', error);

    expect(JSON.stringify(getLastEntry())).not.toContain(EMAIL);
  });
});

test('a failed request is logged by its route pattern, without parameter or query values', async () => {
  const route = createRoute(
    {
      method: 'get',
      path: '/v1/items/{itemId}',
      access: 'public',
      summary: '',
      request: z.object(),
      response: z.null(),
    },
    () => Promise.reject(new Error()),
  );
  const app = createHttpApp({
    authenticator: new Authenticator({} as Auth, systemClock),
    routes: [route],
    maxBodyBytes: 0,
  });

  await app.request('/v1/items/item-1?search=grief');

  expect(getLastEntry()?.message).toMatch(/^Error: GET \/v1\/items\/:itemId failed\n/);
});
