/** Formats a length for a sentence: "54 min", "6 h 10 min". Anything under a minute is "1 min". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Unlike `formatDuration`, which is for estimates, this does not round a few seconds up to a minute. */
export function formatAudioDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  return roundedSec < 60 ? `${roundedSec} s` : formatDuration(durationSec);
}

/** Formats a playback position: "12:30", "1:02:05". */
export function formatTimecode(positionSec: number): string {
  const totalSec = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a whole number: "12,500". Unlike `toLocaleString`, it loads no locale data, which is slow at launch. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 title", "3 titles". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Rounds down, so that only the end is "100%". */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}

/** Uses decimal units, as the storage settings of both systems do: "48 KB", "6.2 MB", "171 MB", "1.3 GB". */
export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} KB`;
  if (bytes < 9_950_000) return `${(bytes / 1e6).toFixed(1)} MB`;
  if (bytes < 999_500_000) return `${Math.round(bytes / 1e6)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
}
