import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, ScalePressable } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

import ProfilePhotoSheet from './ProfilePhotoSheet';

export default function ProfilePhotoButton({ size }: { size: number }) {
  const { t } = useTranslation();
  const { nickname, photoUrl } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ScalePressable aria-label={t('account.photo.change')} onPress={() => setIsSheetOpen(true)}>
        <Avatar name={nickname} photoUrl={photoUrl} size={size} />
        <View className="absolute -bottom-1 -right-1 size-[26px] items-center justify-center rounded-full border-2 border-canvas bg-inverse">
          <Icon name="camera" size={12} color="onInverse" />
        </View>
      </ScalePressable>
      <ProfilePhotoSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
