import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog, TextButton } from '@/components/shared';
import { useSignOut } from '@/hooks/account/useSignOut';

export default function AccountExitButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <TextButton
        label={t('account.signOut.action')}
        color="textMuted"
        onPress={() => setIsConfirming(true)}
      />
      <TextButton
        label={t('account.deletion.title')}
        color="textMuted"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="log-out"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
