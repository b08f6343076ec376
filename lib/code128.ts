/** Alternating bar and space widths, in modules, of symbol values 0 to 106 (ISO/IEC 15417). */
const SYMBOL_PATTERNS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213
  221312 231212 112232 122132 122231 113222 123122 123221 223211 221132
  221231 213212 223112 312131 311222 321122 321221 312212 322112 322211
  212123 212321 232121 111323 131123 131321 112313 132113 132311 211313
  231113 231311 112133 112331 132131 113123 113321 133121 313121 211331
  231131 213113 213311 213131 311123 311321 331121 312113 312311 332111
  314111 221411 431111 111224 111422 121124 121421 141122 141221 112214
  112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141
  214121 412121 111143 111341 131141 114113 114311 411113 411311 113141
  114131 311141 411131 211412 211214 211232 2331112`
  .trim()
  .split(/\s+/);

const SWITCH_TO_SET_B = 100;
const SET_B_ZERO = 16;
const START_SET_C = 105;
const STOP = 106;
const CHECKSUM_MODULUS = 103;
const QUIET_ZONE_MODULES = 10;

interface Code128Symbol {
  /** Offsets and widths in modules, from the left edge of the quiet zone. */
  bars: { offset: number; width: number }[];
  /** The total width, with both quiet zones. */
  moduleCount: number;
}

/** Set C holds two digits per symbol, so the last digit of an odd count is encoded in set B. */
function convertToSymbolValues(digits: string): number[] {
  const pairValues = (digits.match(/\d\d/g) ?? []).map(Number);
  if (digits.length % 2 === 0) return pairValues;
  return [...pairValues, SWITCH_TO_SET_B, SET_B_ZERO + Number(digits.slice(-1))];
}

export function encodeCode128(digits: string): Code128Symbol {
  if (!/^\d+$/.test(digits)) {
    throw new RangeError('digits must consist of one or more ASCII digits');
  }
  const values = convertToSymbolValues(digits);
  const weightedSum = values.reduce((sum, value, index) => sum + value * (index + 1), START_SET_C);
  const pattern = [START_SET_C, ...values, weightedSum % CHECKSUM_MODULUS, STOP]
    .map((value) => SYMBOL_PATTERNS[value])
    .join('');

  const bars: Code128Symbol['bars'] = [];
  let offset = QUIET_ZONE_MODULES;
  for (const [index, width] of Array.from(pattern, Number).entries()) {
    if (index % 2 === 0) bars.push({ offset, width });
    offset += width;
  }
  return { bars, moduleCount: offset + QUIET_ZONE_MODULES };
}
