const VOWELS = 'aa ae ah ao aw ax ay eh er ey ih iy ow oy uh uw';
const CONSONANTS = 'b ch d dh f g hh jh k l m n ng p r s sh t th v w y z zh';
const PHONES = `${VOWELS} ${CONSONANTS}`.split(' ');

/** A unit is the first or the second half of a phone. */
export const PHONE_UNIT_COUNT = 2 * PHONES.length;
/** The unit between sentences. It accepts any audio: pauses, music and speech that is not in the text. */
export const FILLER_UNIT = PHONE_UNIT_COUNT;

/** Returns the two units of one of Flite's phones, or none for its pause symbol. */
export function getPhoneUnits(phone: string): number[] {
  const index = PHONES.indexOf(phone);
  return index < 0 ? [] : [2 * index, 2 * index + 1];
}

/** Returns the other unit of the same phone. The filler is its own other half. */
export function getOtherHalf(unit: number): number {
  if (unit === FILLER_UNIT) return unit;
  return unit % 2 === 0 ? unit + 1 : unit - 1;
}

/** Reverses the order of the phones and keeps the order of each phone's halves. */
export function reversePhones(units: Uint8Array): Uint8Array {
  return units.map(getOtherHalf).reverse();
}
