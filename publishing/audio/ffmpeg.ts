import { execFile } from 'node:child_process';

export function runFfmpeg(ffmpegArguments: readonly string[], signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    execFile(
      'ffmpeg',
      ['-nostdin', '-v', 'error', ...ffmpegArguments],
      { signal, killSignal: 'SIGKILL' },
      (error, _stdout, stderr) => {
        if (!error) resolve();
        else if (error.code === 'ENOENT') {
          reject(new Error('ffmpeg is not on the PATH; install ffmpeg to publish audio'));
        } else reject(new Error(`ffmpeg failed: ${stderr.trim().split('\n').at(-1)}`));
      },
    );
  });
}

export function assertFfmpegInstalled(): Promise<void> {
  return runFfmpeg(['-version']);
}
