import type { Coordinates, DeviceContact } from '@/lib/device/types';

/** Beside the store of the seeded staff account. */
export const STAND_IN_POSITION: Coordinates = { lat: 37.5446, lng: 127.0559 };

/** The first contact is the second seeded member. */
export const STAND_IN_CONTACTS: DeviceContact[] = [
  { id: '1', name: '단짝 친구', phoneNumbers: ['010-2345-6789'] },
  { id: '2', name: '동생', phoneNumbers: ['010-0000-0102'] },
  { id: '3', name: '엄마', phoneNumbers: ['010-0000-0103', '02-000-0103'] },
  { id: '4', name: '옆자리 동료', phoneNumbers: ['+82 10 0000 0104'] },
  { id: '5', name: '팀장님', phoneNumbers: ['01000000105'] },
  { id: '6', name: 'Book club', phoneNumbers: ['010 0000 0106'] },
];
