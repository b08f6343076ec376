import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProfilePhotoButton from '@/components/account/ProfilePhotoButton';
import {
  LabeledRowGroup,
  ListRow,
  Screen,
  ScreenHeader,
  showSubmitError,
  useAppForm,
} from '@/components/shared';
import { useNicknameField } from '@/hooks/account/useNicknameField';
import { useUpdateProfile } from '@/hooks/account/useProfile';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import { formatIdentifier } from '@/lib/account/identifiers';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

const IDENTIFIER_ROWS = [
  { kind: 'phone', icon: 'smartphone' },
  { kind: 'email', icon: 'mail' },
] as const;

export default function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isNarrowScreen = useIsNarrowScreen();
  const update = useUpdateProfile();
  const nicknameField = useNicknameField();

  const form = useAppForm({
    defaultValues: { nickname: user.nickname },
    async onSubmit({ value, formApi }) {
      try {
        await update.mutateAsync(value);
        showToast(t('account.profile.saved'));
        navigation.goBack();
      } catch (error) {
        showSubmitError(formApi, error);
      }
    },
  });

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('account.profile.title')} />}
        className="gap-6"
        footer={<form.SubmitButton label={t('common.save')} />}
      >
        <View className="items-center pt-2">
          <ProfilePhotoButton size={96} />
        </View>
        <form.AppField name="nickname" validators={nicknameField.validators}>
          {(field) => <field.TextField {...nicknameField.inputProps} />}
        </form.AppField>
        <LabeledRowGroup label={t('account.profile.identifiers')}>
          {IDENTIFIER_ROWS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`account.identifier.${kind}.label`)}
              subtitle={user[kind] ? formatIdentifier(user[kind]) : t('account.profile.notAdded')}
              value={
                isNarrowScreen ? undefined : t(`account.profile.${user[kind] ? 'change' : 'add'}`)
              }
              onPress={() => navigation.navigate('ChangeIdentifier', { kind })}
            />
          ))}
        </LabeledRowGroup>
      </Screen>
      <form.LeaveGuard />
    </form.AppForm>
  );
}
