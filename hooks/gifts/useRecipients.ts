import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { listRecipients } from '@/lib/gifts/recipients';

/** Prompts for the contacts permission on first use. The contacts never leave the phone. */
export function useRecipients() {
  const { contacts } = useDeviceServices();
  return useQuery({
    queryKey: ['recipients'],
    async queryFn() {
      const result = await contacts.listContacts();
      const recipients = result.status === 'granted' ? listRecipients(result.value) : [];
      return { permission: result.status, recipients };
    },
    // On Android each permission request refocuses the app, which would request again.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
