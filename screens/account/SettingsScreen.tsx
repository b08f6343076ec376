import { useTranslation } from 'react-i18next';

import {
  FieldGroup,
  LabeledRowGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SurfaceCard,
} from '@/components/shared';
import { useAppRuntime } from '@/hooks/app/useAppRuntime';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';
import type { RootScreenProps } from '@/types/navigation';

const LANGUAGES = ['system', 'ko', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export default function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { version } = useAppRuntime().config;
  const { language, theme, updatePreferences } = usePreferencesStore((state) => state);

  return (
    <Screen header={<ScreenHeader title={t('account.settings.title')} />} className="gap-5">
      <SurfaceCard className="gap-4">
        <FieldGroup label={t('account.settings.language')}>
          <SegmentedControl
            accessibilityLabel={t('account.settings.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`account.settings.options.${value}`),
            }))}
            value={language}
            onChange={(value) => updatePreferences({ language: value })}
          />
        </FieldGroup>
        <FieldGroup label={t('account.settings.theme')}>
          <SegmentedControl
            accessibilityLabel={t('account.settings.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`account.settings.options.${value}`),
            }))}
            value={theme}
            onChange={(value) => updatePreferences({ theme: value })}
          />
        </FieldGroup>
      </SurfaceCard>
      <LabeledRowGroup label={t('account.settings.security')}>
        <ListRow
          icon="smartphone"
          title={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="shield"
          title={t('account.permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
      </LabeledRowGroup>
      <LabeledRowGroup label={t('account.settings.about')}>
        <ListRow
          icon="file-text"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
        />
        <ListRow
          icon="eye"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
        />
        <ListRow
          icon="code"
          title={t('account.settings.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow icon="info" title={t('account.settings.version')} value={version} />
      </LabeledRowGroup>
    </Screen>
  );
}
