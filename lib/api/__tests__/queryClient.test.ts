import { createQueryClient, invalidateTopics } from '../queryClient';

async function createFilledClient() {
  const queryClient = createQueryClient();
  const queryFn = async () => 'data';
  await queryClient.prefetchQuery({ queryKey: ['cards'], queryFn, meta: { topics: ['card'] } });
  await queryClient.prefetchQuery({ queryKey: ['menu'], queryFn, meta: { topics: ['menu'] } });
  await queryClient.prefetchQuery({
    queryKey: ['quote', { storeId: 'store-1' }],
    queryFn,
    meta: { topics: ['menu'] },
  });

  function listInvalidatedNames() {
    const queries = queryClient.getQueryCache().getAll();
    return queries.filter(({ state }) => state.isInvalidated).map(({ queryKey }) => queryKey[0]);
  }
  return { queryClient, listInvalidatedNames };
}

test('a topic invalidates the queries that name it', async () => {
  const { queryClient, listInvalidatedNames } = await createFilledClient();

  await invalidateTopics(queryClient, ['menu']);

  expect(listInvalidatedNames()).toEqual(['menu', 'quote']);
});

test("one store's change invalidates only that store's queries", async () => {
  const { queryClient, listInvalidatedNames } = await createFilledClient();

  await invalidateTopics(queryClient, ['menu'], 'store-1');

  expect(listInvalidatedNames()).toEqual(['quote']);
});
