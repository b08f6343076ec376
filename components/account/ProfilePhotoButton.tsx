import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PhotoSheet from '@/components/app/PhotoSheet';
import { Avatar, Icon, ScalePressable } from '@/components/shared';
import { useSavePhoto } from '@/hooks/account/useProfile';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { showToast } from '@/stores/toastStore';

const PHOTO_WIDTH = 512;

export default function ProfilePhotoButton({ size }: { size: number }) {
  const { t } = useTranslation();
  const { nickname, photoUrl } = useCurrentUser();
  const saving = useSavePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ScalePressable aria-label={t('account.photo.change')} onPress={() => setIsSheetOpen(true)}>
        <Avatar name={nickname} photoUrl={photoUrl} size={size} />
        <View className="absolute -bottom-1 -right-1 size-[26px] items-center justify-center rounded-full border-2 border-canvas bg-inverse">
          <Icon name="camera" size={12} color="onInverse" />
        </View>
      </ScalePressable>
      <PhotoSheet
        isOpen={isSheetOpen}
        title={t('account.photo.title')}
        maxWidth={PHOTO_WIDTH}
        hasPhoto={photoUrl !== null}
        savePhoto={(photo) =>
          saving.mutateAsync(photo).then(() => showToast(t('account.photo.saved')))
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
