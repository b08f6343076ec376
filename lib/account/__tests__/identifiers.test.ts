import { parseIdentifier } from '../identifiers';

test.each([
  '01012345678',
  '010 1234 5678',
  '+82 10-1234-5678',
  '+82 010 1234 5678',
  '０１０１２３４５６７８',
])('%s is read as a mobile number', (text) => {
  expect(parseIdentifier('phone', text)).toBe('010-1234-5678');
});

test.each(['', '010-1234-567', '010-1234-56789', '02-123-4567'])(
  '"%s" is not a mobile number',
  (text) => {
    expect(parseIdentifier('phone', text)).toBeNull();
  },
);

test('an e-mail address is trimmed and lowercased', () => {
  expect(parseIdentifier('email', ' Member@Example.com ')).toBe('member@example.com');
});

test.each(['member', 'member@example', 'a b@example.com'])(
  '%s is not an e-mail address',
  (text) => {
    expect(parseIdentifier('email', text)).toBeNull();
  },
);
