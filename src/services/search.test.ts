import { act, waitFor } from '@testing-library/react-native';

import { buildWarehouse } from '../../dev/testing/builders';
import { createTestPlatform, TEST_POSITION } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useDealSearch, useRecentSearches } from './search';

test.each([
  ['granted', TEST_POSITION],
  ['denied', buildWarehouse()],
])('with location %s, the search is centered on the expected origin', async (location, origin) => {
  const platform = createTestPlatform({ permissions: { location } });

  const { result } = await renderService(platform, () => useDealSearch(' vacuum ', 25));

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(platform.api.getRequests('GET /search').map(({ query }) => query.toString())).toEqual([
    `q=vacuum&radius=25&lat=${origin.lat}&lng=${origin.lng}`,
  ]);
});

test('blank text gives no results and no request', async () => {
  const platform = createTestPlatform();

  const { result } = await renderService(platform, () => useDealSearch('  ', 25));

  expect(result.current.data).toEqual([]);
  expect(platform.api.getRequests('GET /search')).toEqual([]);
});

test('a repeated search moves to the top of the recent searches, which survive a restart', async () => {
  const platform = createTestPlatform();
  const firstRun = await renderService(platform, useRecentSearches);
  await act(() => ['vacuum', 'kayak', ' Vacuum '].forEach(firstRun.result.current.addRecentSearch));
  await firstRun.closeApp();

  const { result } = await renderService(platform, useRecentSearches);

  expect(result.current.recentSearches).toEqual(['Vacuum', 'kayak']);
});
