import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Artwork, Button, TextButton, Wordmark } from '@/components/shared';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';

interface LockViewProps {
  onUnlock: () => void;
}

/** Android's back button would otherwise close the screens that are hidden under the lock. */
function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export default function LockView({ onUnlock }: LockViewProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const signOut = useSignOut();
  useExitOnBack();

  return (
    <View className="absolute inset-0 justify-between bg-feature">
      <StatusBar style="light" />
      <Artwork name="lockBackground" />
      <View
        className="min-h-[42%] items-center justify-center gap-2 px-6"
        style={{ paddingTop: top + 24 }}
      >
        <Wordmark fontSize={30} isWhite />
        <AppText variant="heading1" color="white" role="heading" className="mt-4 text-center">
          {t('account.lock.title')}
        </AppText>
        <AppText color="white" className="text-center">
          {t('account.lock.subtitle')}
        </AppText>
      </View>
      <View className="gap-1 px-6" style={{ paddingBottom: bottomOffset + 8 }}>
        <Button label={t('account.lock.unlock')} icon="unlock" variant="white" onPress={onUnlock} />
        <TextButton label={t('account.lock.signInByCode')} color="white" onPress={signOut} />
      </View>
    </View>
  );
}
