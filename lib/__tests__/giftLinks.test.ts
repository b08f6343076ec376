import { parseGiftLink } from '../giftLinks';

test.each([
  ['https://hanjan.example/g/aB3_-x', 'aB3_-x'],
  ['https://hanjan.example/g/aB3/?from=sms', 'aB3'],
  ['hanjan://g/aB3', 'aB3'],
  ['hanjan://payment-methods?token=aB3', null],
  ['https://hanjan.example/g/', null],
])('the claim code of %s is %s', (url, expected) => {
  expect(parseGiftLink(url)).toBe(expected);
});
