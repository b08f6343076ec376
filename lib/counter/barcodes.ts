import { CARD_NUMBER_LENGTH } from '@/lib/cards/cardNumbers';

/** A coupon, the app's card with its one-time code, and a physical card. */
const BARCODE_LENGTHS = [20, 22, 24];
const REPEAT_INTERVAL_MS = 2000;

export function findBarcodeProblem(digits: string): 'cardNumberOnly' | 'wrongLength' | null {
  if (BARCODE_LENGTHS.includes(digits.length)) return null;
  return digits.length === CARD_NUMBER_LENGTH ? 'cardNumberOnly' : 'wrongLength';
}

/** Returns a test that passes a barcode once, and again only after it has left the camera's view. */
export function createRepeatFilter(): (barcode: string) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (barcode) => {
    const currentTime = Date.now();
    for (const [seenBarcode, time] of lastSeenTimes) {
      if (currentTime - time >= REPEAT_INTERVAL_MS) lastSeenTimes.delete(seenBarcode);
    }
    const isNew = !lastSeenTimes.has(barcode);
    lastSeenTimes.set(barcode, currentTime);
    return isNew;
  };
}
