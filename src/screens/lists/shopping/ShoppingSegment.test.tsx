import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDeal, buildShoppingItem, buildWarehouse, WAREHOUSE_ID } from '../../../../dev/testing/builders';
import { createTestPlatform } from '../../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

import { ShoppingRow } from './ShoppingRow';
import { getShoppingTotals, groupByWarehouse } from './shoppingList';

jest.mock('./ShoppingRow', () => ({ ShoppingRow: jest.fn(jest.requireActual('./ShoppingRow').ShoppingRow) }));

const REJECTION = { status: 422, code: 'validation_failed', errors: { title: ['Invalid.'] } };
const vacuumDeal = buildDeal({ description: 'Vacuum', price: '199.97' });
const vacuum = buildShoppingItem({}, vacuumDeal);
const skillet = buildShoppingItem({}, buildDeal({ description: 'Skillet', price: '14.97' }));
const soldOutLamp = buildShoppingItem(
  {},
  buildDeal({ description: 'Lamp', price: '30.00', status: 'sold_out' }),
);
const coffee = buildShoppingItem({ title: 'Coffee' });

function createPlatform(items) {
  const records = { shoppingItems: items.map((item) => ({ ...item })), deals: [{ ...vacuumDeal }] };
  return createTestPlatform({ records });
}

async function renderList(items = [vacuum, skillet, coffee]) {
  const platform = await renderApp(createPlatform(items), 'lists/shopping');
  await screen.findByText(items[0]?.title ?? 'Your list is empty');
  return platform;
}

function findRow(title) {
  return screen.findByRole('checkbox', { name: new RegExp(title) });
}

function addItem(title) {
  return userEvent.type(screen.getByLabelText('Add an item'), title, { submitEditing: true });
}

async function replaceTitle(title) {
  await userEvent.paste(screen.getByLabelText('Item'), title);
  await pressButton('Save');
}

function getServerTitles({ api }) {
  return api.records.shoppingItems.map(({ title }) => title);
}

describe('rules', () => {
  test('sections are free text, then the home warehouse, then the others', () => {
    const { id: otherId } = buildWarehouse({ name: 'Bellevue' });
    const chair = buildShoppingItem({}, buildDeal({ description: 'Chair', warehouseId: otherId }));

    const rows = groupByWarehouse([chair, vacuum, coffee], WAREHOUSE_ID);

    expect(rows.map((row) => row.title ?? row.warehouseId)).toEqual([
      null,
      'Coffee',
      WAREHOUSE_ID,
      'Vacuum',
      otherId,
      'Chair',
    ]);
  });

  test('the total excludes a sold-out item', () => {
    expect(getShoppingTotals([skillet, soldOutLamp]).total).toBe(1497);
  });

  test('the total includes a sold-out item that is checked', () => {
    expect(getShoppingTotals([skillet, { ...soldOutLamp, checked: true }]).total).toBe(4497);
  });
});

describe('checking', () => {
  test('adds the price to the running total', async () => {
    await renderList();

    await userEvent.press(await findRow('Skillet'));

    await waitFor(() => expect(screen.getByTestId('shopping-totals')).toHaveTextContent(/^\$14\.97/));
  });

  test('re-renders only the checked row', async () => {
    const { api } = await renderList();
    await findRow('Coffee');
    ShoppingRow.mockClear();

    await userEvent.press(await findRow('Skillet'));
    await waitFor(() => expect(api.getRequests('PATCH /shopping/:id')).toHaveLength(1));
    await waitFor(() =>
      expect(ShoppingRow.mock.lastCall[0].item).toMatchObject({ checked: true, syncStatus: 'synced' }),
    );

    expect(new Set(ShoppingRow.mock.calls.map(([{ item }]) => item.title))).toEqual(new Set(['Skillet']));
  });

  test('offers to confirm the deal in one tap', async () => {
    const { api } = await renderList();
    await userEvent.press(await findRow('Vacuum'));

    await pressButton('Still here');

    await waitFor(() => expect(api.records.deals[0].hasConfirmedToday).toBe(true));
  });

  test('offline, the row is marked as pending', async () => {
    const platform = await renderList();
    await act(() => platform.setOffline(true));

    await userEvent.press(await findRow('Coffee'));

    expect(await findRow('Coffee.*Pending')).toBeChecked();
  });
});

describe('deleting', () => {
  test('"Clear checked" deletes only the checked items', async () => {
    const platform = await renderList([{ ...vacuum, checked: true }, skillet, { ...coffee, checked: true }]);

    await pressButton('Clear checked');

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Skillet']));
  });

  test('undo restores cleared items as checked', async () => {
    await renderList([{ ...coffee, checked: true }]);
    await pressButton('Clear checked');

    await pressButton('Undo');

    expect(await findRow('Coffee')).toBeChecked();
  });

  test('an accessibility action deletes a row', async () => {
    const platform = await renderList();

    await fireEvent(await findRow('Vacuum'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Skillet', 'Coffee']));
  });
});

describe('free-text items', () => {
  test('a typed item is trimmed and saved', async () => {
    const platform = await renderList([]);

    await addItem(' Eggs ');

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Eggs']));
  });

  test('blank text is not added', async () => {
    const platform = await renderList([]);

    await addItem('  ');
    await addItem('Eggs');

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Eggs']));
  });

  test('an item can be renamed', async () => {
    const platform = await renderList([coffee]);
    await pressButton('Edit Coffee');

    await replaceTitle('Decaf');

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Decaf']));
  });

  test('a blank name shows an inline error', async () => {
    await renderList([coffee]);
    await pressButton('Edit Coffee');

    await replaceTitle(' ');

    expect(await screen.findByText('Type what you need.')).toBeOnTheScreen();
  });

  test('correcting a rejected item saves it once', async () => {
    const platform = await renderList([]);
    platform.api.addFault('POST /shopping', REJECTION, 1);
    await addItem('Egs');
    await pressButton('Edit');

    await replaceTitle('Eggs');

    await waitFor(() => expect(getServerTitles(platform)).toEqual(['Eggs']));
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });
});

describe('states', () => {
  test('a row shows that its deal sold out', async () => {
    await renderList([soldOutLamp]);

    expect(await findRow('Lamp')).toHaveTextContent(/Sold out/);
  });

  test('a row shows that its deal was removed', async () => {
    await renderList([{ ...vacuum, deal: null }]);

    expect(await findRow('Vacuum')).toHaveTextContent(/Post removed/);
  });

  test('an empty list leads to the feed', async () => {
    await renderList([]);

    await pressButton('Browse deals');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  test('shows a skeleton while loading', async () => {
    const platform = createPlatform([coffee]);
    platform.api.addFault('GET /shopping', 'stall');

    await renderApp(platform, 'lists/shopping');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('retry loads the list after a server error', async () => {
    const platform = createPlatform([coffee]);
    platform.api.addFault('GET /shopping', { status: 500 });
    await renderApp(platform, 'lists/shopping');
    await screen.findByText("That didn't load");
    platform.api.clearFaults();

    await pressButton('Retry');

    expect(await findRow('Coffee')).toBeOnTheScreen();
  });
});
