import { useTranslation } from 'react-i18next';

/** Deleting an account erases its nickname. */
export function useMemberName(): (nickname: string) => string {
  const { t } = useTranslation();
  return (nickname) => nickname || t('admin.member.deletedName');
}
