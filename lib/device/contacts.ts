import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import { readWithPermission } from './permissions';
import type { DeviceContact, DeviceServices } from './types';

async function readContactsWithPhone(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return contacts
    .map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phoneNumbers: (phones ?? []).flatMap(({ number }) => number ?? []),
    }))
    .filter((contact) => contact.phoneNumbers.length > 0);
}

export const contactsService: DeviceServices['contacts'] = {
  listContacts: () => readWithPermission(requestPermissionsAsync, readContactsWithPhone),
};
