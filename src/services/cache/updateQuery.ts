import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Changes the cached data of a query, if it has any. A fetch in flight is restarted, because its response
 * may predate the change.
 */
export function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey | DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey as QueryKey);
  if (!state) return;
  const wasFetching = state.fetchStatus === 'fetching';
  if (wasFetching) void queryClient.cancelQueries({ queryKey, exact: true });
  if (state.data !== undefined) {
    // The rest of the data is no newer than before, so the query keeps its age.
    queryClient.setQueryData<Data>(queryKey as QueryKey, update(state.data), {
      updatedAt: state.dataUpdatedAt + 1,
    });
  }
  if (wasFetching || state.isInvalidated || state.data === undefined) {
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}
