import { act, waitFor } from '@testing-library/react-native';

import { buildDeal, buildShoppingItem, getTimestampMinutesAgo } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useShoppingActions, useShoppingItems } from './shopping';

function createPlatform() {
  const shoppingItems = ['Eggs', 'Milk', 'Rice'].map((title, index) =>
    buildShoppingItem({ title, checked: title === 'Milk', addedAt: getTimestampMinutesAgo(9 - index) }),
  );
  return createTestPlatform({ records: { shoppingItems } });
}

async function renderList(platform = createPlatform()) {
  const rendered = await renderService(platform, () => ({
    list: useShoppingItems(),
    ...useShoppingActions(),
  }));
  const { result, session } = rendered;
  await waitFor(() => expect(result.current.list.status).toBe('ready'));
  return {
    ...rendered,
    platform,
    getItems: () => result.current.list.data,
    flush: () => act(() => session.outbox.flush()),
  };
}

test('an item added offline is still pending after a restart', async () => {
  const { platform, result, closeApp } = await renderList();
  await act(() => platform.setOffline(true));
  await act(() => result.current.addDealToShoppingList(buildDeal()));
  await closeApp();

  const { getItems } = await renderList(platform);

  expect(getItems()[3]).toMatchObject({ syncStatus: 'pending', deal: { price: '14.97' } });
});

test('a sent item is in the cache after an offline restart', async () => {
  const { platform, result, flush, closeApp } = await renderList();
  await act(() => result.current.addShoppingItem('Tea'));
  await flush();
  await closeApp();
  platform.setOffline(true);

  const { getItems } = await renderList(platform);

  expect(getItems()[3]).toMatchObject({ title: 'Tea', syncStatus: 'synced' });
});

test('checking an item keeps the identity of the other rows', async () => {
  const { result, getItems, flush } = await renderList();
  const [eggs, milk] = getItems();

  await act(() => result.current.updateShoppingItem(eggs.id, { checked: true }));
  await flush();

  expect(getItems()[0].checked).toBe(true);
  expect(getItems()[1]).toBe(milk);
});

test('undo restores a deleted item with its position and checkmark', async () => {
  const { result, getItems, flush } = await renderList();
  const items = getItems();
  await act(() => result.current.deleteShoppingItems([items[1]]));
  await flush();

  await act(() => result.current.restoreShoppingItems([items[1]]));
  await flush();

  expect(getItems()).toEqual(items);
});

test('a deletion and its undo made offline leave the item on the server', async () => {
  const { platform, result, session, getItems } = await renderList();
  const [eggs] = getItems();
  await act(() => platform.setOffline(true));
  await act(() => result.current.deleteShoppingItems([eggs]));
  await act(() => result.current.restoreShoppingItems([eggs]));

  await act(() => platform.setOffline(false));
  await act(() => session.outbox.flush());

  expect(platform.api.records.shoppingItems.map(({ title }) => title).sort()).toEqual([
    'Eggs',
    'Milk',
    'Rice',
  ]);
});

test('a rejected change marks the row and has no effect on it', async () => {
  const { platform, result, getItems, flush } = await renderList();
  platform.api.addFault('PATCH /shopping/:id', { status: 422 });

  await act(() => result.current.updateShoppingItem(getItems()[0].id, { title: '' }));
  await flush();

  expect(getItems()[0]).toMatchObject({ title: 'Eggs', syncStatus: 'rejected', entryId: expect.any(String) });
});

test('a response that predates a sent change does not revert it', async () => {
  const { platform, result, session, getItems, flush } = await renderList();
  const staleItems = getItems();
  let respond;
  const queryFn = jest.fn(async () => platform.api.records.shoppingItems);
  queryFn.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
  await act(() => void session.queryClient.query({ queryKey: ['shopping'], queryFn, staleTime: 0 }));

  await act(() => result.current.updateShoppingItem(staleItems[0].id, { checked: true }));
  await flush();
  await act(async () => respond(staleItems));

  expect(session.queryClient.getQueryData(['shopping'])[0].checked).toBe(true);
});
