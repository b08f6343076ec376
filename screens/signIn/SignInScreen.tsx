import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText, InlineNotice, TextButton } from '@/components/shared';
import DeletionOutcomeSheet from '@/components/signIn/DeletionOutcomeSheet';
import SignInForm from '@/components/signIn/SignInForm';
import SignInHero from '@/components/signIn/SignInHero';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import type { RootScreenProps } from '@/types/navigation';

/** Room under the focused field for its error and the submit button. */
const KEYBOARD_OFFSET = 120;

export default function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const bottomOffset = useBottomOffset();
  const { fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const hasPendingGift = usePreferencesStore((state) => state.pendingClaimCode !== null);

  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET * fontScale}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero />
        <View
          className="-mt-7 gap-3.5 rounded-t-sheet bg-surface px-6 pt-7"
          style={{ paddingBottom: bottomOffset }}
        >
          <View className="gap-1">
            <AppText variant="heading1" role="heading">
              {t('account.signIn.title')}
            </AppText>
            <AppText color="textMuted">{t('account.signIn.subtitle')}</AppText>
          </View>
          {hasPendingGift && (
            <InlineNotice tone="reward" icon="gift" message={t('account.signIn.giftWaiting')} />
          )}
          <SignInForm />
          <View className="-mt-2 flex-row flex-wrap justify-center gap-x-6">
            {(['terms', 'privacy'] as const).map((document) => (
              <TextButton
                key={document}
                label={t(`legal.${document}.title`)}
                color="textMuted"
                onPress={() => navigation.navigate('LegalDocument', { document })}
              />
            ))}
          </View>
        </View>
      </KeyboardAwareScrollView>
      <DeletionOutcomeSheet />
    </View>
  );
}
