import { type AcousticModel, type LabeledFrame, trainGaussians } from './acoustic-model';
import { extractFeatures } from './features';
import { type SynthesizedSpeech, synthesizeSpeech } from './flite';
import { listIndexes } from './index-range';
import { FRAME_RATE_HZ } from './mel-spectrum';
import { getPhoneUnits } from './phone-units';

/** Contains every English phone several times. */
const TRAINING_TEXT = `A good leader should usually choose to listen before she gives her own judgment.
  The young boys enjoyed their voyage south, although the weather was rough and the food was cheap.
  How much pleasure do you think a child would find in such a huge garden? Put the book on the shelf, John.
  We measured each change with care, wrote down three short points, and took them to the other village.
  Nothing is harder than making a decision when five loud voices all ask for something new.
  My father always bought fresh bread, eggs and sugar at the corner shop, then walked home through the woods.
  Those who push ahead without a map may reach the top, yet they often lose both time and courage on the way.
  Her vision of the future was large, but its first stage began with just one quiet thought about yesterday.`;

/** Flite's voice is a low male one. Played faster, it resembles higher male voices and female voices. */
const SPEED_FACTORS = [1.15, 1, 1.3];
/** Low enough that matching text outscores the filler with a synthesized voice's model. */
const FILLER_SCORE = 0.8;

/** Trains a model for each kind of voice on synthesized speech, whose phone timings are known. */
export async function trainInitialModels(): Promise<AcousticModel[]> {
  const speech = await synthesizeSpeech(TRAINING_TEXT);
  return SPEED_FACTORS.map((factor) => {
    const { samples, segments } = changeSpeed(speech, factor);
    return {
      gaussianByUnit: trainGaussians(extractFeatures(samples), labelFrames(segments)),
      fillerScore: FILLER_SCORE,
    };
  });
}

/** Resamples by linear interpolation, which multiplies pitch and formants by `factor`. */
function changeSpeed({ samples, segments }: SynthesizedSpeech, factor: number): SynthesizedSpeech {
  const interpolateSample = (position: number): number => {
    const index = Math.floor(position);
    return (samples[index] ?? 0) * (index + 1 - position) + (samples[index + 1] ?? 0) * (position - index);
  };
  return {
    samples: new Int16Array(Math.floor(samples.length / factor)).map((_, index) => interpolateSample(index * factor)),
    segments: segments.map(({ phone, endSec }) => ({ phone, endSec: endSec / factor })),
  };
}

function labelFrames(segments: SynthesizedSpeech['segments']): LabeledFrame[] {
  return segments.flatMap(({ phone, endSec }, index) => {
    const startSec = segments[index - 1]?.endSec ?? 0;
    const getBoundaryFrame = (halfCount: number): number =>
      Math.round((startSec + (halfCount * (endSec - startSec)) / 2) * FRAME_RATE_HZ);

    return getPhoneUnits(phone).flatMap((unit, halfIndex) => {
      const frames = { start: getBoundaryFrame(halfIndex), end: getBoundaryFrame(halfIndex + 1) };
      return listIndexes(frames).map((frameIndex) => ({ frameIndex, unit }));
    });
  });
}
