import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDeal, buildWarehouse, buildWatch, WAREHOUSE_ID } from '../../../../dev/testing/builders';
import { createTestPlatform, type TestPlatformOptions } from '../../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

const KETTLE = {
  itemNumber: '555',
  description: 'Kettle',
  category: null,
  lastPrice: '39.99',
  wasPrice: null,
};

async function renderWatches(records: TestPlatformOptions['records'] = {}) {
  const platform = createTestPlatform({ records, permissions: { notifications: 'granted' } });
  await renderApp(platform, 'lists/watch');
  await screen.findByText(records.watches?.[0]?.description ?? 'Nothing on watch');
  return platform;
}

async function fillForm(values: Record<string, string>) {
  await pressButton('Add by item number');
  for (const [label, text] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

async function submitForm(values: Record<string, string> = { 'Item number': '777', Description: 'Tent' }) {
  await fillForm(values);
  await pressButton('Watch this item');
}

describe('a watch', () => {
  test('shows its warehouse, price, age, status and kind', async () => {
    await renderWatches({ watches: [buildWatch({ itemNumber: '555' })] });

    for (const text of ['#555 · Seattle', '$29.99', /^Seen \d+ min ago$/, 'Watching', 'Markdown alerts']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('opens its current deal', async () => {
    const deal = buildDeal({ description: 'Tilt-head mixer' });
    await renderWatches({ deals: [deal], watches: [buildWatch({ dealId: deal.id })] });

    await pressButton(/^Stand Mixer/);

    expect(await screen.findByRole('heading', { name: 'Tilt-head mixer' })).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const { api } = await renderWatches({ watches: [buildWatch()] });

    await pressButton('Remove Stand Mixer');

    await screen.findByText('Nothing on watch');
    await waitFor(() => expect(api.records.watches).toEqual([]));
  });

  test('returns with its kind and price on Undo', async () => {
    const { api } = await renderWatches({ watches: [buildWatch({ kind: 'future_clearance' })] });
    await pressButton('Remove Stand Mixer');
    await waitFor(() => expect(api.records.watches).toEqual([]));

    await pressButton('Undo');

    await waitFor(() =>
      expect(api.records.watches).toMatchObject([{ kind: 'future_clearance', lastPrice: '29.99' }]),
    );
  });

  test('that was triggered returns as a markdown watch', async () => {
    const watches = [buildWatch({ kind: 'future_clearance', status: 'triggered' })];
    const { api } = await renderWatches({ watches });
    await pressButton('Remove Stand Mixer');

    await pressButton('Watch again');

    await waitFor(() => expect(api.records.watches).toMatchObject([{ kind: 'markdown' }]));
  });

  test('that has expired can be renewed', async () => {
    const { api } = await renderWatches({ watches: [buildWatch({ status: 'expired' })] });

    await pressButton('Watch again');

    await waitFor(() => expect(api.records.watches).toMatchObject([{ status: 'watching' }]));
  });
});

describe('the form', () => {
  test('saves the description and price of the price history', async () => {
    const { api } = await renderWatches({ items: [KETTLE] });
    await fillForm({ 'Item number': ' #0555' });
    await screen.findByDisplayValue('Kettle');

    await pressButton('Watch this item');

    await waitFor(() =>
      expect(api.records.watches).toMatchObject([
        { warehouseId: WAREHOUSE_ID, description: 'Kettle', lastPrice: '39.99' },
      ]),
    );
  });

  test('keeps a typed description when the price history arrives', async () => {
    await renderWatches({ items: [KETTLE] });

    await fillForm({ Description: 'Gift', 'Item number': '555' });

    await screen.findByDisplayValue('39.99');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Gift');
  });

  test('drops the prefilled values when the item number changes', async () => {
    await renderWatches({ items: [KETTLE] });
    await fillForm({ 'Item number': '555' });
    await screen.findByDisplayValue('Kettle');

    await userEvent.paste(screen.getByLabelText('Item number'), '5556');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  test('keeps its values while another warehouse is chosen', async () => {
    const renton = buildWarehouse({ name: 'Renton' });
    const { api } = await renderWatches({ warehouses: [buildWarehouse(), renton] });
    await fillForm({ 'Item number': '777', Description: 'Tent' });
    await pressButton(/Prices differ by warehouse/);
    await pressButton(/Renton/);

    await pressButton('Watch this item');

    await waitFor(() =>
      expect(api.records.watches).toMatchObject([{ warehouseId: renton.id, description: 'Tent' }]),
    );
  });

  test.each([
    ['Item number', '123456789', 'Enter up to 8 digits.'],
    ['Description', ' ', 'Enter a name of up to 80 characters.'],
    ['Price now (optional)', '1.234', 'Enter a price like 29.99, up to 9,999.99.'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderWatches();

    await submitForm({ 'Item number': '777', Description: 'Tent', [label]: text });

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('refuses an item that is already watched', async () => {
    await renderWatches({ watches: [buildWatch({ itemNumber: '777' })] });

    await submitForm();

    expect(await screen.findByText('You already watch this item.')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderWatches();
    await fillForm({ Description: 'Tent' });

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('adds a pending watch offline', async () => {
    const platform = await renderWatches();
    await act(() => platform.setOffline(true));

    await submitForm();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('replaces a rejected watch with its correction', async () => {
    const { api } = await renderWatches();
    api.addFault(
      'POST /watch',
      { status: 422, code: 'validation_failed', errors: { description: ['No.'] } },
      1,
    );
    await submitForm();
    await pressButton('Edit');
    await screen.findByText("This wasn't accepted.");

    await userEvent.paste(screen.getByLabelText('Description'), 'Dome tent');
    await pressButton('Watch this item');

    await screen.findByText('Watching');
    expect(api.records.watches).toMatchObject([{ itemNumber: '777', description: 'Dome tent' }]);
  });
});

test('Retry loads the list after an error', async () => {
  const platform = createTestPlatform({ records: { watches: [buildWatch()] } });
  platform.api.addFault('GET /watch', { status: 500 });
  await renderApp(platform, 'lists/watch');
  await screen.findByText("That didn't load");
  platform.api.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('Stand Mixer')).toBeOnTheScreen();
});
