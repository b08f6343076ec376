import type { AuditChange } from '@/lib/api/admin';
import { i18n } from '@/lib/i18n';
import { buildAuditEntry } from '@/testing/fixtures/admin';

import { describeChanges } from '../auditText';

const SIZE_OPTIONS = [
  {
    name: '사이즈',
    name_en: 'Size',
    choices: [
      { name: '레귤러', name_en: 'Regular', price: 0 },
      { name: '라지', name_en: 'Large', price: 500 },
    ],
  },
];

function describeOneChange(change: Partial<AuditChange>, language: 'ko' | 'en' = 'ko') {
  const entry = buildAuditEntry({
    changes: [{ name: '', value: null, isUpdate: false, oldValue: null, ...change }],
  });
  return describeChanges(entry, { t: i18n.getFixedT(language), language })[0];
}

test.each([
  ['price', 5000, '5,000원'],
  ['lat', 37.5447, '37.5447'],
  ['stampChange', 2, '+2'],
  ['cardExcluded', true, '예'],
  ['role', 'staff', '매장 직원'],
  ['status', 'out_for_delivery', '배달 중'],
  ['allergens', ['milk', 'wheat'], '우유, 밀'],
  ['imageName', '0193.webp', '새 사진'],
  ['pausedUntil', '2020-01-09T05:20:00+00:00', '2020년 1월 9일 14:20'],
  ['options', SIZE_OPTIONS, '사이즈 (레귤러, 라지 +500원)'],
])('the value of %s reads as words', (name, value, expectedText) => {
  expect(describeOneChange({ name, value })?.value).toBe(expectedText);
});

test('options are named in the language of the reader', () => {
  expect(describeOneChange({ name: 'options', value: SIZE_OPTIONS }, 'en')?.value).toBe(
    'Size (Regular, Large +₩500)',
  );
});

test('hours have a line for each weekday', () => {
  const change = describeOneChange({
    name: 'hours',
    value: { mon: { open: '07:00', close: '22:00' }, tue: null },
  });

  expect(change?.value).toMatch(/^월\S* 07:00 – 22:00\n화\S* 휴무\n/);
});

test('an update from no value says so', () => {
  expect(describeOneChange({ name: 'storeId', value: '왕십리점', isUpdate: true })).toEqual({
    label: '매장',
    oldValue: '없음',
    value: '왕십리점',
  });
});

test('an empty value of a new row is left out', () => {
  expect(describeOneChange({ name: 'badge', value: null })).toBeUndefined();
});

test('an unknown field never shows its code', () => {
  expect(describeOneChange({ name: 'futureField', value: 3 })?.label).toBe('기타');
});
