import { listRecipients, searchRecipients } from '../recipients';

function listContact(name: string, ...phoneNumbers: string[]) {
  return listRecipients([{ id: '1', name, phoneNumbers }]);
}

describe('listRecipients', () => {
  test('lists each mobile number of a contact, and no other number', () => {
    const recipients = listContact('엄마', '010 1111 2222', '02-123-4567', '+82 10-3333-4444');

    expect(recipients.map(({ phoneNumber }) => phoneNumber)).toEqual([
      '010-1111-2222',
      '010-3333-4444',
    ]);
  });

  test('lists two spellings of one number once', () => {
    expect(listContact('엄마', '01011112222', '+821011112222')).toHaveLength(1);
  });

  test('sorts by name', () => {
    const contacts = ['팀장님', '동생'].map((name) => ({
      id: name,
      name,
      phoneNumbers: ['01011112222'],
    }));

    expect(listRecipients(contacts).map(({ name }) => name)).toEqual(['동생', '팀장님']);
  });
});

describe('searchRecipients', () => {
  const recipients = listContact('옆자리 동료'.normalize('NFD'), '010-1111-2222');

  test.each(['동료', 'ㅇㅈㄹ', '옆ㅈ', '2222', '11112222', '1111-22'])('finds "%s"', (query) => {
    expect(searchRecipients(recipients, query)).toHaveLength(1);
  });

  test.each(['ㅌㅈ', '3333'])('does not find "%s"', (query) => {
    expect(searchRecipients(recipients, query)).toEqual([]);
  });
});
