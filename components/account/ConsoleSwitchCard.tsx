import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useIsConsoleActive } from '@/hooks/app/useIsConsoleActive';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';

/** Lets staff and operators, who are also members, move between the two sets of tabs. */
export default function ConsoleSwitchCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isConsoleActive = useIsConsoleActive();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const destination = isConsoleActive ? 'member' : 'console';

  function switchTabs() {
    updatePreferences({ isConsolePreferred: !isConsoleActive });
    const name = isConsoleActive ? 'MemberTabs' : 'StaffTabs';
    navigation.getParent()?.reset({ index: 0, routes: [{ name }] });
  }

  if (role === 'member') return null;
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        tone="primary"
        title={t(`account.console.${destination}.title`)}
        subtitle={t(`account.console.${destination}.subtitle`)}
        onPress={switchTabs}
      />
      {role === 'operator' && isConsoleActive && (
        <ListRow
          icon="map-pin"
          tone="secondary"
          title={t('account.console.chooseStore')}
          subtitle={t('account.console.chooseStoreHint')}
          onPress={() => navigation.navigate('ConsoleStorePicker')}
        />
      )}
    </RowGroup>
  );
}
