/** Reads "7", "730", "0730" or "7:30" as "07:00" or "07:30", and "24:00" as "00:00". */
export function parseClockTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d))?$/.exec(text.normalize('NFKC').replace(/\s/g, ''));
  if (!match) return null;
  const [, hours = '', minutes = '00'] = match;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return time < '24:00' ? time : null;
}
