import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  BottomSheet,
  EmptyStateView,
  ListRow,
  PagedList,
  SearchBox,
} from '@/components/shared';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useRecipients } from '@/hooks/gifts/useRecipients';
import { type Recipient, searchRecipients } from '@/lib/gifts/recipients';

interface ContactListProps {
  onSelect: (recipient: Recipient) => void;
  onClose: () => void;
}

function ContactList({ onSelect, onClose }: ContactListProps) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useRecipients();
  const typeNumberAction = { label: t('gifts.contacts.typeNumber'), onPress: onClose };

  function openSettings() {
    onClose();
    return system.openSettings();
  }

  if (data && data.permission !== 'granted') {
    return (
      <EmptyStateView
        icon="book"
        title={t(`gifts.contacts.${data.permission}.title`)}
        message={t(`gifts.contacts.${data.permission}.message`)}
        action={typeNumberAction}
        secondaryAction={
          data.permission === 'denied'
            ? { label: t('gifts.contacts.openSettings'), onPress: openSettings }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <SearchBox
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('gifts.contacts.search')}
        isOnSurface
      />
      <PagedList
        layout="plain"
        query={{ data: data && searchRecipients(data.recipients, searchText), error, refetch }}
        renderItem={(recipient) => (
          <ListRow
            leading={<Avatar name={recipient.name} />}
            title={recipient.name || recipient.phoneNumber}
            subtitle={recipient.name && recipient.phoneNumber}
            hasChevron={false}
            onPress={() => onSelect(recipient)}
          />
        )}
        empty={
          <EmptyStateView
            title={t('gifts.contacts.empty.title')}
            message={t('gifts.contacts.empty.message')}
            action={typeNumberAction}
          />
        }
      />
    </>
  );
}

/** The list exists only while the sheet is open, so the permission is asked for only then. */
export default function ContactPickerSheet({
  isOpen,
  ...listProps
}: ContactListProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={listProps.onClose}
      title={t('gifts.contacts.title')}
      isFullHeight
    >
      <ContactList {...listProps} />
    </BottomSheet>
  );
}
