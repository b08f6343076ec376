import { useTranslation } from 'react-i18next';

import SearchHeader from '@/components/admin/SearchHeader';
import MemberRow from '@/components/admin/support/MemberRow';
import { EmptyStateView, IconButton, PagedList, ScreenFrame } from '@/components/shared';
import { useEmployeeSearch } from '@/hooks/admin/useMembers';
import { useSearchText } from '@/hooks/admin/useSearchText';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminEmployeeListScreen({
  navigation,
}: RootScreenProps<'AdminEmployeeList'>) {
  const { t } = useTranslation();
  const { query, searchBoxProps } = useSearchText();
  const employeesQuery = useEmployeeSearch(query);
  const addAction = {
    label: t('admin.employees.add'),
    onPress: () => navigation.navigate('AdminMemberSearch', { purpose: 'role' }),
  };
  return (
    <ScreenFrame
      header={
        <SearchHeader
          {...searchBoxProps}
          title={t('admin.menu.rows.AdminEmployeeList')}
          placeholder={t('admin.employees.search')}
          actions={<IconButton icon="user-plus" {...addAction} />}
        />
      }
    >
      <PagedList
        query={employeesQuery}
        renderItem={({ id, user, storeName }) => (
          <MemberRow
            user={user}
            storeName={storeName}
            onPress={() => navigation.navigate('AdminMemberDetail', { userId: id })}
          />
        )}
        empty={
          <EmptyStateView
            title={t('admin.employees.empty')}
            message={t('admin.employees.emptyMessage')}
            action={addAction}
          />
        }
      />
    </ScreenFrame>
  );
}
