import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';
import { formatIdentifier } from '@/lib/account/identifiers';

import ProfilePhotoButton from './ProfilePhotoButton';

export default function ProfileSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { nickname, phone, email } = useCurrentUser();

  return (
    <View className="mb-1 flex-row flex-wrap items-center gap-3.5">
      <ProfilePhotoButton size={60} />
      <View className={isLargeText ? 'grow basis-3/5' : 'flex-1'}>
        <AppText variant="heading2" numberOfLines={2}>
          {nickname}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
          {formatIdentifier(phone ?? email ?? '')}
        </AppText>
      </View>
      <Button
        label={t('account.myPage.editProfile')}
        variant="outline"
        size="pill"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}
