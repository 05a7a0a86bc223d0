/**
 * Copies the first `durationSec` of an M4A without decoding it, and without its tags. Returns null for a file that has no
 * such audio. The import is dynamic because few requests need this large library.
 */
export async function trimAudio(content: Uint8Array, durationSec: number): Promise<Uint8Array | null> {
  const { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(content), formats: [MP4] });
  if (!(await input.canRead())) return null;

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const conversion = await Conversion.init({
    input,
    output,
    trim: { end: durationSec },
    video: { discard: true },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.isValid) return null;
  await conversion.execute();
  return target.buffer && new Uint8Array(target.buffer);
}
