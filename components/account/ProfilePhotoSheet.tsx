import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BottomSheet, ErrorNotice, InlineNotice, ListRow, RowGroup } from '@/components/shared';
import { useDeletePhoto, useUploadPhoto } from '@/hooks/account/useProfile';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import type { PermissionFailure, PhotoSource, PickedFile } from '@/lib/device/types';
import { showToast } from '@/stores/toastStore';

const PHOTO_WIDTH = 512;
const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'image' },
] as const;

interface ProfilePhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Stays open until the server has the photo, so that a failed upload can be retried. */
export default function ProfilePhotoSheet({ isOpen, onClose }: ProfilePhotoSheetProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { photos, system } = useDeviceServices();
  const { photoUrl } = useCurrentUser();
  const upload = useUploadPhoto();
  const deletion = useDeletePhoto();
  const [failure, setFailure] = useState<{ source: PhotoSource; status: PermissionFailure }>();
  const isSaving = upload.isPending || deletion.isPending;

  function finishChange() {
    showToast(t('account.photo.saved'));
    onClose();
  }

  function uploadPhoto(photo: PickedFile) {
    upload.mutate(photo, { onSuccess: finishChange });
  }

  async function pickPhoto(source: PhotoSource) {
    const result = await photos.pickPhoto(source, PHOTO_WIDTH);
    setFailure(result.status === 'granted' ? undefined : { source, status: result.status });
    if (result.status === 'granted' && result.value) uploadPhoto(result.value);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('account.photo.title')}>
      {failure?.status === 'denied' && (
        <InlineNotice
          message={t('account.photo.cameraDenied')}
          action={{ label: t('account.openSettings'), onPress: system.openSettings }}
        />
      )}
      {failure?.status === 'unavailable' && (
        <InlineNotice message={t(`account.photo.unavailable.${failure.source}`)} />
      )}
      {upload.isError && (
        <ErrorNotice error={upload.error} onRetry={() => uploadPhoto(upload.variables)} />
      )}
      <ErrorNotice error={deletion.error} />
      {isSaving && (
        <ActivityIndicator aria-label={t('account.photo.saving')} color={colors.primary} />
      )}
      <RowGroup isPlain>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`account.photo.${source}`)}
            isDisabled={isSaving}
            onPress={() => void pickPhoto(source)}
          />
        ))}
        {photoUrl !== null && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('account.photo.remove')}
            isDisabled={isSaving}
            hasChevron={false}
            onPress={() => deletion.mutate(undefined, { onSuccess: finishChange })}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
