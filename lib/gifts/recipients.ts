import { parseIdentifier } from '@/lib/account/identifiers';
import { createTextMatcher } from '@/lib/catalog/search';
import type { DeviceContact } from '@/lib/device/types';
import { extractDigits } from '@/lib/format';

export interface Recipient {
  id: string;
  /** Empty for a contact that has no name. */
  name: string;
  phoneNumber: string;
}

/** One recipient per Korean mobile number, in name order. Other numbers cannot claim a gift. */
export function listRecipients(contacts: DeviceContact[]): Recipient[] {
  const recipients = new Map<string, Recipient>();
  for (const contact of contacts) {
    const name = contact.name.normalize('NFC').trim();
    for (const text of contact.phoneNumbers) {
      const phoneNumber = parseIdentifier('phone', text);
      // Synced address books hold the same person once per account.
      const id = `${name}:${phoneNumber}`;
      if (phoneNumber) recipients.set(id, { id, name, phoneNumber });
    }
  }
  const collator = new Intl.Collator('ko');
  return [...recipients.values()].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

export function searchRecipients(recipients: Recipient[], query: string): Recipient[] {
  const isMatch = createTextMatcher(query);
  return recipients.filter(({ name, phoneNumber }) =>
    isMatch(name, phoneNumber, extractDigits(phoneNumber)),
  );
}
