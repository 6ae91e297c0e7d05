import { replaceEqualDeep, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { type ApiError, toApiError } from '@/api/errors';

import { useSession } from './session/SessionProvider';

/** `offline` means no connection and nothing cached. A timeout or a server failure without a cache is `error`. */
type ResourceState<Data> =
  { status: 'loading' | 'error' | 'offline'; data: undefined } | { status: 'ready'; data: Data };

/** What every read hook returns. */
export type Resource<Data> = ResourceState<Data> & {
  /** The failure of the last request, also when cached data is shown. */
  error: ApiError | null;
  /** True when there is no network, the server is unreachable, or `data` could not be refreshed. */
  isOffline: boolean;
  /** When the server last sent the data, in epoch milliseconds. */
  updatedAt: number | null;
  /** Never rejects. */
  refetch(): Promise<void>;
  /** True during a `refetch` call, and not during an automatic refresh. */
  isRefreshing: boolean;
};

export type PagedResource<Data> = Resource<Data> & {
  isFetchingNextPage: boolean;
  hasNextPageError: boolean;
  /** Does nothing at the end of the list or while a request is in flight. */
  fetchNextPage(): void;
};

function hasId(value: unknown): value is { id: string } {
  return typeof value === 'object' && value !== null && 'id' in value;
}

/** Like replaceEqualDeep, which pairs rows by index and so would replace every row after an insertion. */
function replaceEqualRows<Data>(previous: Data, next: Data): Data {
  if (!Array.isArray(previous) || !Array.isArray(next) || !next.every(hasId)) {
    return replaceEqualDeep(previous, next);
  }
  const previousRows = new Map(previous.map((row: { id: string }) => [row.id, row]));
  const rows = next.map((row) => replaceEqualDeep(previousRows.get(row.id), row));
  const isUnchanged = rows.length === previous.length && rows.every((row, index) => row === previous[index]);
  return isUnchanged ? previous : (rows as Data);
}

/** Keeps the identity of `data`, and of each of its rows, for as long as the content is equal. */
export function useStableData<Data>(data: Data): Data {
  const [previousData, setPreviousData] = useState(data);
  const stableData = replaceEqualRows(previousData, data);
  if (stableData !== previousData) setPreviousData(stableData);
  return stableData;
}

export function useIsOffline(): boolean {
  return useStore(useSession().stores.connection, (state) => state.isOffline);
}

/** Without a cache, unsent records alone are shown once a request has failed. */
export function getListData<Row>(query: UseQueryResult, rows: Row[]): Row[] | undefined {
  return query.data !== undefined || (query.errorUpdateCount > 0 && rows.length > 0) ? rows : undefined;
}

/** `data` is what the screen shows: the query's data with the outbox applied. */
export function useResource<Data>(
  query: UseQueryResult,
  data: Data | undefined,
  fetchData: () => Promise<unknown> = query.refetch,
): Resource<Data> {
  const stableData = useStableData(data);
  const isDisconnected = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const error = query.error && toApiError(query.error);

  async function refetch(): Promise<void> {
    if (!query.isEnabled) return;
    setIsRefreshing(true);
    // The query's state reports the failure.
    await fetchData().catch(() => undefined);
    setIsRefreshing(false);
  }

  const common = { error, updatedAt: query.dataUpdatedAt || null, refetch, isRefreshing };
  if (stableData !== undefined) {
    return { ...common, status: 'ready', data: stableData, isOffline: isDisconnected || error !== null };
  }
  const failureStatus = error?.kind === 'network' ? 'offline' : 'error';
  return { ...common, status: error ? failureStatus : 'loading', data: undefined, isOffline: isDisconnected };
}

export function usePagedResource<Data>(
  query: UseInfiniteQueryResult,
  data: Data | undefined,
  fetchData?: () => Promise<unknown>,
): PagedResource<Data> {
  const resource = useResource(query, data, fetchData);
  return {
    ...resource,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageError: query.isFetchNextPageError,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

/** Derives a resource from another one's data. */
export function mapResource<Data, Result>(
  resource: Resource<Data>,
  map: (data: Data) => Result,
): Resource<Result> {
  return resource.status === 'ready' ? { ...resource, data: map(resource.data) } : resource;
}
