import { execFile } from 'node:child_process';

/** Runs ffmpeg or ffprobe and returns its standard output. */
export function runFfmpegTool(tool: 'ffmpeg' | 'ffprobe', toolArguments: readonly string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(tool, ['-v', 'error', ...toolArguments], (error, stdout, stderr) => {
      if (!error) resolve(stdout);
      else if (error.code === 'ENOENT')
        reject(new Error(`${tool} is not on the PATH; install ffmpeg to publish this audio`));
      else reject(new Error(`${tool} failed: ${stderr.trim().split('\n').at(-1)}`));
    });
  });
}
