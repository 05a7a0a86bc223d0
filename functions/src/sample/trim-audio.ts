/** Copies the first `durationSec` of an M4A without decoding it, and without its tags. Rejects for any other file. */
export async function trimAudio(content: Uint8Array, durationSec: number): Promise<Uint8Array> {
  // The import is dynamic so that the `api` function, which rarely needs this large library, starts without it.
  const { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } = await import('mediabunny');
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(content), formats: [MP4] }),
    output: new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target }),
    trim: { end: durationSec },
    video: { discard: true },
    tags: {},
    showWarnings: false,
  });
  await conversion.execute();
  if (!target.buffer) throw new Error(`trimming to durationSec ${durationSec} wrote no file`);
  return new Uint8Array(target.buffer);
}
