import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, RefreshControl, View } from 'react-native';

import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useRefreshControlProps } from '@/hooks/shared/useRefreshControlProps';

import ErrorNotice from './ErrorNotice';
import GroupedRow from './GroupedRow';
import QueryView, { type QueryState } from './QueryView';
import StaleDataNotice from './StaleDataNotice';

const MOUNTED_VIEWPORT_COUNT = 7;

/** A query whose data is the flat item array. A query that is not paged lacks the page fields. */
interface ListQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: ListQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** `grouped` rows share one card, `cards` are spaced apart, and `plain` rows suit a sheet. */
  layout?: 'grouped' | 'cards' | 'plain';
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
  isStaleNoticeHidden?: boolean;
}

function NextPageStatus({ query }: { query: ListQueryState<unknown> }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  if (query.isFetchNextPageError)
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  return query.hasNextPage ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  ) : null;
}

/** A virtualized list with every state of its query, pull to refresh, and paging on scroll. */
export default function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  layout = 'grouped',
  onRefresh = query.refetch,
  isStaleNoticeHidden = false,
}: PagedListProps<Item>) {
  const bottomPadding = useBottomPadding();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const items = query.data ?? [];
  const isStale =
    Boolean(query.data && query.error) && !query.isFetchNextPageError && !isStaleNoticeHidden;

  function renderRow({ item, index }: { item: Item; index: number }) {
    const row = renderItem(item, index);
    if (layout !== 'grouped')
      return <View className={layout === 'cards' ? 'pb-3' : ''}>{row}</View>;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {row}
      </GroupedRow>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage?.();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      refreshControl={layout === 'plain' ? undefined : <RefreshControl {...refreshControlProps} />}
      contentContainerStyle={
        layout === 'plain'
          ? undefined
          : { paddingHorizontal: 20, paddingTop: 8, paddingBottom: bottomPadding }
      }
      ListHeaderComponent={
        <View className={header || isStale ? 'gap-3.5 pb-3.5' : ''}>
          {isStale && <StaleDataNotice error={query.error} onRetry={query.refetch} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton} isStaleNoticeHidden>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View className={`gap-3.5 ${layout === 'cards' ? '' : 'pt-3.5'}`}>
          <NextPageStatus query={query} />
          {footer}
        </View>
      }
    />
  );
}
