import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { formatLongDate } from '@/utils/dates';

import { buildReceipt, buildReceiptLine, getDateDaysAgo, WAREHOUSE_ID } from '../../../dev/testing/builders';
import { createTestPlatform, type TestPlatform } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildReceiptPage, RECEIPT_ITEMS, replaceText, takePhoto } from '../../../dev/testing/scanning';

const SAVE_LABEL = 'Save and track prices';
const UNREAD_NUMBER_ITEMS = [...RECEIPT_ITEMS.slice(0, 2), ['', 'GREEK YOGURT', '6.79']];

async function scanReceipt(receipt = {}, records = {}) {
  const platform = createTestPlatform({ records, permissions: { notifications: 'granted' } });
  await renderApp(platform, 'scan?mode=receipt');
  await takePhoto(platform, buildReceiptPage(receipt));
  await screen.findByText('Check the receipt');
  return platform;
}

async function waitForBody(platform: TestPlatform, index = 0) {
  await waitFor(() => expect(platform.api.getRequests('POST /receipts')).toHaveLength(index + 1));
  return platform.api.getRequests('POST /receipts')[index].body;
}

async function saveReceipt(platform: TestPlatform) {
  await pressButton(SAVE_LABEL);
  return waitForBody(platform);
}

describe('saving', () => {
  it('sends what was read', async () => {
    const platform = await scanReceipt();

    expect(await saveReceipt(platform)).toMatchObject({
      warehouseId: WAREHOUSE_ID,
      purchaseDate: getDateDaysAgo(5),
      hasSubtotalMismatch: false,
      lines: [{ itemNumber: '700456', description: 'Bath Towel', paidPrice: '19.99' }, {}, {}],
    });
  });

  it('sends every line of a 60-line receipt', async () => {
    const items = Array.from({ length: 60 }, (_item, index) => [
      String(700_100 + 37 * index),
      'BATH TOWEL',
      '9.99',
    ]);
    const platform = await scanReceipt({ items, subtotal: '599.40' });

    expect((await saveReceipt(platform)).lines).toHaveLength(60);
  });

  it("opens the receipt's detail", async () => {
    await scanReceipt();

    await pressButton(SAVE_LABEL);

    expect(await screen.findByRole('heading', { name: /^Seattle · / })).toBeOnTheScreen();
  });

  it('clears the draft', async () => {
    const platform = await scanReceipt();
    await saveReceipt(platform);

    await pressButton('Back');
    await userEvent.press(await screen.findByRole('tab', { name: 'Scan' }));

    expect(await screen.findByText('Frame the receipt')).toBeOnTheScreen();
  });

  it('keeps the draft when the receipt cannot be stored', async () => {
    const platform = await scanReceipt();
    jest.spyOn(platform.files, 'copyFile').mockRejectedValue(new Error('disk full'));

    await pressButton(SAVE_LABEL);

    expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Bath Towel')).toBeOnTheScreen();
  });

  it('leaves out an incomplete line once confirmed', async () => {
    const platform = await scanReceipt({ items: UNREAD_NUMBER_ITEMS });

    await pressButton(SAVE_LABEL);
    await pressButton('Save the rest');

    expect((await waitForBody(platform)).lines).toHaveLength(2);
  });
});

describe('the draft', () => {
  it('gains the lines of an added photo', async () => {
    const topReceipt = { items: RECEIPT_ITEMS.slice(0, 2) };
    const platform = await scanReceipt(topReceipt);

    await pressButton('Add photo');
    await takePhoto(platform, buildReceiptPage(topReceipt), buildReceiptPage());

    expect(await screen.findByText('Greek Yogurt')).toBeOnTheScreen();
  });

  it('is discarded once confirmed', async () => {
    await scanReceipt();

    await pressButton('Discard receipt');
    await pressButton('Yes, discard');

    expect(await screen.findByText('Frame the receipt')).toBeOnTheScreen();
  });
});

describe('the subtotal', () => {
  it('shows how far the lines are from it', async () => {
    await scanReceipt({ subtotal: '57.26' });

    expect(screen.getByText('$11.49 short of the $57.26 subtotal')).toBeOnTheScreen();
  });

  it('marks a receipt that is saved with a mismatch', async () => {
    const platform = await scanReceipt({ subtotal: '57.26' });

    expect(await saveReceipt(platform)).toMatchObject({ hasSubtotalMismatch: true });
  });

  it('adds up once the missed line is added', async () => {
    await scanReceipt({ subtotal: '57.26' });

    await pressButton('Add item');
    await replaceText('Item number', '1433210');
    await replaceText('Price paid', '11,49');
    await pressButton('Save item');

    expect(await screen.findByText('Adds up to the $57.26 subtotal')).toBeOnTheScreen();
  });
});

describe('a line', () => {
  it('comes first when a field is unread', async () => {
    await scanReceipt({ items: UNREAD_NUMBER_ITEMS });

    const [firstRow] = screen.getAllByText(/Bath Towel|Greek Yogurt/);

    expect(firstRow).toHaveTextContent('Greek Yogurt');
  });

  it('rejects a quantity of zero', async () => {
    await scanReceipt();
    await pressButton(/Bath Towel/);

    await replaceText('Quantity', '0');
    await pressButton('Save item');

    expect(await screen.findByText('Enter 1 to 999.')).toBeOnTheScreen();
  });

  it('defaults to sold by weight for an amount that no shelf price ends in', async () => {
    await scanReceipt();
    await pressButton('Add item');

    await replaceText('Price paid', '21.43');

    expect(await screen.findByRole('switch', { name: /Sold by weight/, checked: true })).toBeOnTheScreen();
  });

  it('keeps typed text when the shopper declines to discard it', async () => {
    await scanReceipt();
    await pressButton(/Bath Towel/);
    await replaceText('Description', 'Beach towel');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Beach towel')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await scanReceipt();

    await pressButton(/Bath Towel/);
    await pressButton('Remove');

    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('returns when its removal is undone', async () => {
    await scanReceipt();
    await pressButton(/Bath Towel/);
    await pressButton('Remove');

    await pressButton('Undo');

    expect(await screen.findByText('Bath Towel')).toBeOnTheScreen();
  });
});

describe('the purchase details', () => {
  it('ask for an unknown warehouse', async () => {
    const platform = await scanReceipt({ warehouseNumber: 987 });

    await pressButton(/We don't know warehouse #987/);
    await pressButton(/4401 4th Ave/);

    expect(await saveReceipt(platform)).toMatchObject({ warehouseId: WAREHOUSE_ID });
  });

  it('cannot be saved without a date', async () => {
    await scanReceipt({ daysAgo: null });

    expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeDisabled();
  });

  it('ask for a missing date', async () => {
    const platform = await scanReceipt({ daysAgo: null });

    await pressButton(/Choose the date/);
    await userEvent.press(await screen.findByRole('radio', { name: formatLongDate(getDateDaysAgo(30)) }));

    expect(await saveReceipt(platform)).toMatchObject({ purchaseDate: getDateDaysAgo(30) });
  });

  it('warn of a receipt past its claim window', async () => {
    await scanReceipt({ daysAgo: 31 });

    expect(await screen.findByText('This receipt is past its 30 days')).toBeOnTheScreen();
  });

  it('warn of a receipt that is already saved', async () => {
    const lines = RECEIPT_ITEMS.map(([itemNumber]) => buildReceiptLine({ itemNumber }));

    await scanReceipt({}, { receipts: [buildReceipt({ lines })] });

    expect(await screen.findByText('You already saved this receipt')).toBeOnTheScreen();
  });
});

describe('a rejected receipt', () => {
  async function openRejectedReceipt() {
    const platform = await scanReceipt();
    platform.api.addFault(
      'POST /receipts',
      { status: 422, code: 'validation_failed', errors: { 'lines.1.description': ['Use plain letters.'] } },
      1,
    );
    await saveReceipt(platform);
    await pressButton('Back');
    await userEvent.press(await screen.findByRole('tab', { name: 'Feed' }));
    await pressButton(/couldn't be sent/);
    await pressButton('Edit');
    return platform;
  }

  it("shows the server's error on its line", async () => {
    await openRejectedReceipt();

    expect(await screen.findByRole('button', { name: /Olive Oil.*Use plain letters/ })).toBeOnTheScreen();
  });

  it('is replaced by its correction', async () => {
    const platform = await openRejectedReceipt();
    const { id } = await waitForBody(platform);

    await pressButton(/Use plain letters/);
    await replaceText('Description', 'Oil');
    await pressButton('Save item');
    await pressButton(SAVE_LABEL);

    expect(await waitForBody(platform, 1)).toMatchObject({
      id,
      hasSubtotalMismatch: false,
      lines: [{}, { description: 'Oil' }, {}],
    });
  });
});
