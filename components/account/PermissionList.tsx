import { useTranslation } from 'react-i18next';

import { InlineNotice, LabeledRowGroup, ListRow } from '@/components/shared';

const PERMISSION_GROUPS = [
  {
    name: 'required',
    tone: 'secondary',
    permissions: [
      { name: 'device', icon: 'smartphone' },
      { name: 'storage', icon: 'hard-drive' },
    ],
  },
  {
    name: 'optional',
    tone: 'primary',
    permissions: [
      { name: 'notifications', icon: 'bell' },
      { name: 'location', icon: 'map-pin' },
      { name: 'camera', icon: 'camera' },
      { name: 'contacts', icon: 'users' },
      { name: 'biometrics', icon: 'lock' },
    ],
  },
] as const;

export default function PermissionList() {
  const { t } = useTranslation();
  return (
    <>
      <InlineNotice message={t('account.permissions.refusalNote')} />
      {PERMISSION_GROUPS.map(({ name: groupName, tone, permissions }) => (
        <LabeledRowGroup key={groupName} label={t(`account.permissions.${groupName}`)}>
          {permissions.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`account.permissions.${name}.title`)}
              subtitle={t(`account.permissions.${name}.purpose`)}
            />
          ))}
        </LabeledRowGroup>
      ))}
    </>
  );
}
