import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SearchHeader from '@/components/admin/SearchHeader';
import {
  type ButtonAction,
  EmptyStateView,
  FilterPill,
  IconButton,
  PagedList,
  ScreenFrame,
} from '@/components/shared';
import type { RecordFilterState } from '@/hooks/editors/useRecordFilter';

import { RESOURCES, type ResourceName } from './resources';

interface RecordListProps<Item extends { id: string }> {
  resource: ResourceName;
  filterState: RecordFilterState;
  query: ComponentProps<typeof PagedList<Item>>['query'];
  renderItem: (item: Item) => ReactElement;
  layout?: 'grouped' | 'cards';
  /** A button at the end of the archive filter's row. */
  filterAccessory?: ReactNode;
  /** A second way to add records, offered while there are none. */
  importAction?: ButtonAction;
  onCreate: () => void;
}

function ArchiveFilter({
  filterState,
  children,
}: {
  filterState: RecordFilterState;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-5 pb-1 pt-1.5">
      <View role="radiogroup" aria-label={t('editors.list.filter')} className="flex-row gap-2">
        {[false, true].map((isArchived) => (
          <FilterPill
            key={String(isArchived)}
            label={t(isArchived ? 'editors.list.archived' : 'editors.list.active')}
            isSelected={filterState.filter.isArchived === isArchived}
            onPress={() => filterState.setIsArchived(isArchived)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

function NoRecordsView({
  resource,
  filterState: { filter },
  importAction,
  onCreate,
}: Pick<RecordListProps<never>, 'resource' | 'filterState' | 'importAction' | 'onCreate'>) {
  const { t } = useTranslation();
  if (filter.query)
    return (
      <EmptyStateView
        title={t('editors.list.noMatch')}
        message={t('editors.list.noMatchMessage')}
      />
    );
  if (filter.isArchived)
    return (
      <EmptyStateView
        icon="archive"
        title={t('editors.list.noArchive')}
        message={t('editors.list.noArchiveMessage')}
      />
    );
  return (
    <EmptyStateView
      {...RESOURCES[resource].illustration}
      title={t(`editors.${resource}.empty`)}
      message={t(`editors.${resource}.emptyMessage`)}
      action={{ label: t(`editors.${resource}.create`), icon: 'plus', onPress: onCreate }}
      secondaryAction={importAction}
    />
  );
}

/** The list screen of an editor: search, the archive if the resource has one, and an add button. */
export default function RecordList<Item extends { id: string }>({
  resource,
  filterState,
  filterAccessory,
  importAction,
  onCreate,
  ...listProps
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const { listRoute, removal } = RESOURCES[resource];
  return (
    <ScreenFrame
      header={
        <SearchHeader
          {...filterState.searchBoxProps}
          title={t(`admin.menu.rows.${listRoute}`)}
          placeholder={t(`editors.${resource}.search`)}
          actions={
            <IconButton icon="plus" label={t(`editors.${resource}.create`)} onPress={onCreate} />
          }
        />
      }
    >
      {removal === 'archive' && (
        <ArchiveFilter filterState={filterState}>{filterAccessory}</ArchiveFilter>
      )}
      <PagedList
        {...listProps}
        empty={
          <NoRecordsView
            resource={resource}
            filterState={filterState}
            importAction={importAction}
            onCreate={onCreate}
          />
        }
      />
    </ScreenFrame>
  );
}
