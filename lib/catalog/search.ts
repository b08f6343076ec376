const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE = '가'.charCodeAt(0);
const FINAL_CONSONANT_COUNT = 28;
const SYLLABLES_PER_INITIAL = 21 * FINAL_CONSONANT_COUNT;

/** Accented Latin letters, combining accents and the jamo of decomposed Hangul. */
const UNNORMALIZED_CHARACTER = /[\u00c0-\u036f\u1100-\u11ff\u1e00-\u1eff]/;

function createSyllableRange(firstCode: number, count: number): string {
  return `${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + count - 1)}`;
}

function createCharacterPattern(character: string, isBeingTyped: boolean): string {
  const initialIndex = INITIAL_CONSONANTS.indexOf(character);
  if (initialIndex >= 0) {
    const firstCode = FIRST_SYLLABLE + initialIndex * SYLLABLES_PER_INITIAL;
    return `[${character}${createSyllableRange(firstCode, SYLLABLES_PER_INITIAL)}]`;
  }
  const code = character.charCodeAt(0);
  const lacksFinalConsonant =
    /[가-힣]/.test(character) && (code - FIRST_SYLLABLE) % FINAL_CONSONANT_COUNT === 0;
  if (isBeingTyped && lacksFinalConsonant)
    return `[${createSyllableRange(code, FINAL_CONSONANT_COUNT)}]`;
  return character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/** Composes Hangul, and drops the accents of Latin letters. */
function normalizeText(text: string): string {
  // Hermes normalizes through the platform, which is too slow for every store on every keystroke.
  if (!UNNORMALIZED_CHARACTER.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/**
 * Returns a test of whether each word of `query` occurs in one of the given texts, whatever the
 * case and spacing. "ㅅㅅ" finds 성수, and "서우" finds 서울 while its last syllable is being typed.
 */
export function createTextMatcher(query: string): (...texts: string[]) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const patterns = words.map((word) => {
    const characters = [...word];
    const parts = characters.map((character, index) =>
      createCharacterPattern(character, index === characters.length - 1),
    );
    return new RegExp(parts.join(' *'), 'i');
  });
  if (patterns.length === 0) return () => true;
  return (...texts) => {
    const text = normalizeText(texts.join('\n'));
    return patterns.every((pattern) => pattern.test(text));
  };
}
