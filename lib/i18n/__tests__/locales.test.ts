import { ApiRequestError } from '@/lib/api/errors';

import { i18n, resolveLanguage } from '..';
import { en } from '../locales/en';
import { ko } from '../locales/ko';
import { translateError } from '../translateError';

function listKeys(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

test('Korean and English have the same keys', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(ko).sort());
});

// Hermes has no Intl.PluralRules, and i18next then asks for `_one` in Korean too.
test('each plural key has both forms', () => {
  const keys = listKeys(ko);
  const listStems = (suffix: string) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('each error code is translated in one area only', () => {
  const { apiErrors, legal, ...areas } = ko;

  const codes = Object.values(areas).flatMap((area) => Object.keys(area.apiErrors));

  expect(codes.sort()).toEqual(Object.keys(apiErrors).sort());
});

test("an error's details fill its message", () => {
  const details = { remainingAllowance: 50_000 };
  const error = new ApiRequestError({ code: 'BALANCE_LIMIT_EXCEEDED', message: '', details });

  expect(translateError(i18n.getFixedT('en'), error)).toContain('₩50,000 remaining');
});

test("an unexpected error's technical message is never shown", () => {
  expect(translateError(i18n.getFixedT('en'), new TypeError('x is undefined'))).toBe(
    en.apiErrors.UNEXPECTED_ERROR,
  );
});

test.each([
  ['system', 'ko', 'ko'],
  ['system', 'fr', 'en'],
  ['ko', 'en', 'ko'],
] as const)('the preference %s on a phone in %s gives %s', (preference, system, expected) => {
  expect(resolveLanguage(preference, system)).toBe(expected);
});
