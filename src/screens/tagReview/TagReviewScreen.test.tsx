import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildReceipt,
  buildReceiptLine,
  buildWarehouse,
  buildWatch,
  WAREHOUSE_ID,
} from '../../../dev/testing/builders';
import {
  createTestPlatform,
  TEST_PHOTO,
  TEST_POSITION,
  type TestPlatform,
} from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildTagPage, replaceText, takePhoto } from '../../../dev/testing/scanning';

const SKILLET_HISTORY = {
  itemNumber: '123456',
  description: 'Skillet',
  category: 'home',
  lastPrice: '24.99',
  wasPrice: '24.99',
};

async function scanTag(tag = {}, options = {}) {
  const platform = await renderApp(createTestPlatform(options), 'scan');
  await takePhoto(platform, buildTagPage(tag));
  await screen.findByText('Check the tag');
  return platform;
}

async function waitForBodies(platform: TestPlatform, route = 'POST /deals', count = 1) {
  await waitFor(() => expect(platform.api.getRequests(route)).toHaveLength(count));
  return platform.api.getRequests(route).map(({ body }) => body);
}

const getPublishButton = () => screen.getByRole('button', { name: /^Publish( to .*)?$/ });

describe('the fields', () => {
  it('show the description in a readable case', async () => {
    await scanTag();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cast Iron Skillet');
  });

  it('mark an unread item number and disable Publish', async () => {
    await scanTag({ itemNumber: '' });

    expect(screen.getByText(/It's at the top of the tag/)).toBeOnTheScreen();
    expect(getPublishButton()).toBeDisabled();
  });

  it("take the was price and category from the item's history", async () => {
    await scanTag({}, { records: { items: [SKILLET_HISTORY] } });

    expect(await screen.findByLabelText('Was · from history')).toHaveDisplayValue('24.99');
    expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
  });

  it('drop that history when the item number changes', async () => {
    await scanTag({}, { records: { items: [SKILLET_HISTORY] } });
    await screen.findByDisplayValue('24.99');

    await replaceText('Item number', '654321');

    expect(await screen.findByLabelText('Was')).toHaveDisplayValue('');
  });

  it.each([
    ['Item number', '12', /Enter 4 to 8 digits/],
    ['Description', ' a ', 'Use 3 to 80 characters.'],
    ['Price', '10000', /up to 9,999.99/],
    ['Was', '9.99', /Enter a higher price/],
  ])('reject %s "%s"', async (label, text, expectedMessage) => {
    await scanTag();

    await replaceText(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getPublishButton()).toBeDisabled();
  });

  it('accept a price as shoppers type it', async () => {
    const platform = await scanTag();

    await replaceText('Price', ' $1,299.97 ');
    await pressButton('Publish to Seattle');

    expect(await waitForBodies(platform)).toMatchObject([{ price: '1299.97' }]);
  });

  it('point out a price per pound', async () => {
    await scanTag({ description: 'PRICE PER POUND' });

    expect(screen.getByText(/This price is per pound/)).toBeOnTheScreen();
  });
});

describe('the warehouse', () => {
  const locateAt = (warehouse) => ({
    records: { warehouses: [buildWarehouse(), warehouse] },
    permissions: { location: 'granted' },
  });

  it('defaults to one within half a mile', async () => {
    await scanTag({}, locateAt(buildWarehouse({ name: 'Kirkland', ...TEST_POSITION })));

    expect(await screen.findByRole('button', { name: 'Publish to Kirkland' })).toBeOnTheScreen();
  });

  it('defaults to home when the nearest is a mile away', async () => {
    const platform = await scanTag(
      {},
      locateAt(buildWarehouse({ name: 'Kirkland', ...TEST_POSITION, lat: TEST_POSITION.lat + 0.015 })),
    );

    await pressButton(/^Publish to/);

    expect(await waitForBodies(platform)).toMatchObject([{ warehouseId: WAREHOUSE_ID }]);
  });

  it('can be changed', async () => {
    const kirkland = buildWarehouse({ name: 'Kirkland', lat: 47.68 });
    const platform = await scanTag({}, locateAt(kirkland));

    await pressButton(/Your home warehouse/);
    await pressButton(/Kirkland/);
    await pressButton('Publish to Kirkland');

    expect(await waitForBodies(platform)).toMatchObject([{ warehouseId: kirkland.id }]);
  });

  it('stays the chosen one for the next tag', async () => {
    const platform = await scanTag({}, locateAt(buildWarehouse({ name: 'Kirkland', lat: 47.68 })));
    await pressButton(/Your home warehouse/);
    await pressButton(/Kirkland/);
    await pressButton('Publish and scan another');

    await takePhoto(platform, buildTagPage({ itemNumber: '654321' }));

    await screen.findByDisplayValue('654321');
    expect(getPublishButton()).toHaveAccessibleName('Publish to Kirkland');
  });

  it('is named after publishing when it is not home', async () => {
    await scanTag({}, locateAt(buildWarehouse({ name: 'Kirkland', ...TEST_POSITION })));

    await pressButton('Publish to Kirkland');

    expect(await screen.findByText(/on the Kirkland feed, not your home feed/)).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('returns to the feed', async () => {
    await scanTag();

    await pressButton('Publish to Seattle');

    expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
  });

  it('returns to the camera to scan another', async () => {
    await scanTag();

    await pressButton('Publish and scan another');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('includes the asterisk switch', async () => {
    const platform = await scanTag();

    await userEvent.press(screen.getByRole('switch', { name: /Asterisk on the tag/ }));
    await pressButton('Publish to Seattle');

    expect(await waitForBodies(platform)).toMatchObject([{ hasAsterisk: true }]);
  });

  it('ignores a second tap while the first is being stored', async () => {
    const platform = await scanTag();
    const copyFile = jest
      .spyOn(platform.files, 'copyFile')
      .mockReturnValue(new Promise((_resolve, reject) => setTimeout(reject, 2000)));

    await pressButton('Publish to Seattle');
    await pressButton('Publish and scan another');
    await screen.findByText(/couldn't be saved/);

    expect(copyFile).toHaveBeenCalledTimes(1);
  });

  it('keeps the form when the post cannot be stored', async () => {
    const platform = await scanTag();
    jest.spyOn(platform.files, 'copyFile').mockRejectedValue(new Error('disk full'));

    await pressButton('Publish to Seattle');

    expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('123456')).toBeOnTheScreen();
  });
});

describe('a regular price', () => {
  it('creates a future-clearance watch', async () => {
    const platform = await scanTag({ price: '14.99' });

    await pressButton('Add to watch list');

    expect(await waitForBodies(platform, 'POST /watch')).toMatchObject([
      { itemNumber: '123456', kind: 'future_clearance', lastPrice: '14.99' },
    ]);
  });

  it('says when the item is already watched', async () => {
    await scanTag(
      { price: '14.99' },
      { records: { watches: [buildWatch({ itemNumber: '123456', kind: 'future_clearance' })] } },
    );

    expect(await screen.findByRole('button', { name: 'Already on your watch list' })).toBeDisabled();
  });

  it('says what the shopper paid when it undercuts a tracked line', async () => {
    const lines = [buildReceiptLine({ itemNumber: '123456', paidPrice: '19.99', quantity: 2 })];

    await scanTag({ price: '14.99' }, { records: { receipts: [buildReceipt({ lines })] } });

    expect(await screen.findByText(/You paid \$19.99/)).toBeOnTheScreen();
    expect(screen.getByText(/You may get back \$10.00/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('needs no confirmation when nothing was typed', async () => {
    await scanTag();

    await pressButton('Retake');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('keeps typed text when the shopper declines to discard it', async () => {
    await scanTag();
    await replaceText('Description', 'Big skillet');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Big skillet')).toBeOnTheScreen();
  });

  it('discards typed text once confirmed', async () => {
    await scanTag();
    await replaceText('Description', 'Big skillet');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('a rejected post', () => {
  async function openRejectedPost(errors: object = { description: ['Use plain letters.'] }) {
    const platform = await scanTag();
    platform.api.addFault('POST /deals', { status: 422, code: 'validation_failed', errors }, 1);
    await pressButton('Publish to Seattle');
    await pressButton('Edit');
    return platform;
  }

  it("shows the server's error beside its field", async () => {
    await openRejectedPost();

    expect(await screen.findByLabelText('Description')).toHaveProp('accessibilityHint', 'Use plain letters.');
  });

  it('is discarded for a new scan when its photo was refused', async () => {
    await openRejectedPost({ photoUrl: ['Add the photo again.'] });

    await pressButton('Discard and scan again');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
    expect(screen.queryByText('Needs attention', { includeHiddenElements: true })).toBeNull();
  });

  it('is replaced by its correction', async () => {
    const platform = await openRejectedPost();

    await replaceText('Description', 'Big skillet');
    await pressButton('Publish to Seattle');

    const [rejectedBody, correctedBody] = await waitForBodies(platform, 'POST /deals', 2);
    expect(correctedBody).toMatchObject({
      id: rejectedBody.id,
      capturedAt: rejectedBody.capturedAt,
      description: 'Big skillet',
    });
  });
});

describe('a library photo from an earlier day', () => {
  const takenAt = '2020-03-14T20:00:00.000Z';

  async function pickOldPhoto() {
    const platform = await renderApp(createTestPlatform(), 'scan');
    platform.camera.pickPhotos.mockResolvedValue([{ ...TEST_PHOTO, takenAt }]);
    platform.textRecognizer.recognizeText.mockResolvedValue(buildTagPage({}));
    await pressButton('Choose from photos');
    await screen.findByText('Check the tag');
    return platform;
  }

  it('shows its date', async () => {
    await pickOldPhoto();

    expect(screen.getByText(/This photo is from Mar 14, 2020/)).toBeOnTheScreen();
  });

  it('is posted with the time at which it was taken', async () => {
    const platform = await pickOldPhoto();

    await userEvent.press(getPublishButton());

    expect(await waitForBodies(platform)).toMatchObject([{ capturedAt: takenAt }]);
  });
});
