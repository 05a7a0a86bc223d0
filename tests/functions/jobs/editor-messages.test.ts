import { describeFailure } from '@/functions/src/jobs/editor-messages';
import { assertFfmpegInstalled } from '@/publishing/audio/ffmpeg';

jest.mock('node:child_process', () => ({
  execFile: (...callArguments: unknown[]) => (callArguments.at(-1) as (error: object) => void)({ code: 'ENOENT' }),
}));

test('a server without ffmpeg says what is missing', async () => {
  expect(await assertFfmpegInstalled().catch(describeFailure)).toBe(
    'Audio needs the program ffmpeg, which the server does not have. Ask for it to be installed, then try again.',
  );
});
