import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  View,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_MARGIN, SCREEN_MARGIN } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useNextPageLoader, type PageState } from '@/hooks/shared/useNextPageLoader';
import { useRefreshControlProps } from '@/hooks/shared/useRefreshControlProps';

import ErrorNotice from './ErrorNotice';
import GroupedRow from './GroupedRow';
import QueryView, { type QueryState } from './QueryView';
import StaleDataNotice from './StaleDataNotice';

const MOUNTED_VIEWPORT_COUNT = 7;

/** A query whose data is the flat item array. */
type ListQueryState<Item> = QueryState<readonly Item[]> & PageState;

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

function renderKeyboardAwareScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />;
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
  const loadNextPage = useNextPageLoader(query);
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

  // A sheet has its own margins, and shrinks above the keyboard by itself.
  const screenProps = layout !== 'plain' && {
    renderScrollComponent: renderKeyboardAwareScrollView,
    refreshControl: <RefreshControl {...refreshControlProps} />,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: 8,
      paddingBottom: bottomPadding,
    },
  };

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      // Android would detach a search box in the header, which drops its focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...screenProps}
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
