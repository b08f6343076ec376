import { renderHook } from '@testing-library/react-native';

import { useNextPageLoader, type PageState } from '../useNextPageLoader';

function reachEndWhileFetching(fetchState: PageState) {
  const query = { hasNextPage: true, fetchNextPage: jest.fn() };
  const { result, rerender } = renderHook(useNextPageLoader, {
    initialProps: { ...query, ...fetchState },
  });
  result.current();
  rerender({ ...query, isFetching: false });
  return query.fetchNextPage;
}

test('an end that is reached during a refetch loads the next page after it', () => {
  expect(reachEndWhileFetching({ isFetching: true })).toHaveBeenCalledTimes(1);
});

test('an end that is reached while the next page loads requests no further page', () => {
  const fetchNextPage = reachEndWhileFetching({ isFetching: true, isFetchingNextPage: true });

  expect(fetchNextPage).not.toHaveBeenCalled();
});
