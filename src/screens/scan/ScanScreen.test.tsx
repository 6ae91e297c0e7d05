import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildReceiptPage, buildTagPage, RECEIPT_ITEMS, takePhoto } from '../../../dev/testing/scanning';

const openScanner = (options?) => renderApp(createTestPlatform(options), 'scan');
const openReceiptScanner = () => renderApp(createTestPlatform(), 'scan?mode=receipt');
const TOP_PAGE = buildReceiptPage({ items: RECEIPT_ITEMS.slice(0, 2), subtotal: null });
const BOTTOM_PAGE = buildReceiptPage({ items: RECEIPT_ITEMS.slice(1) });

describe('camera access', () => {
  it('explains the camera before the system asks for it', async () => {
    const platform = await openScanner({ permissions: { camera: 'undetermined' } });

    expect(await screen.findByText(/uses the camera to read price tags/)).toBeOnTheScreen();
    expect(platform.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('starts the camera once permission is granted', async () => {
    await openScanner({ permissions: { camera: 'undetermined' } });

    await pressButton('Continue');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('asks again after a denial', async () => {
    const platform = await openScanner({ permissions: { camera: 'denied' } });

    await pressButton('Allow the camera');

    expect(platform.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens system settings when permission is blocked', async () => {
    const platform = await openScanner({ permissions: { camera: 'blocked' } });

    await pressButton('Open Settings');

    expect(platform.openSystemSettings).toHaveBeenCalled();
  });

  it('reads a library photo without camera permission', async () => {
    const platform = await openScanner({ permissions: { camera: 'blocked' } });
    platform.textRecognizer.recognizeText.mockResolvedValue(buildTagPage());

    await pressButton('Choose from photos');

    expect(await screen.findByDisplayValue('123456')).toBeOnTheScreen();
  });

  it('restarts the camera after an error', async () => {
    await openScanner();
    await fireEvent(await screen.findByTestId('camera-view'), 'error');

    await pressButton('Try again');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('releases the camera on another tab', async () => {
    await openScanner();
    await screen.findByTestId('camera-view');

    await userEvent.press(screen.getByRole('tab', { name: 'Feed' }));

    await waitFor(() =>
      expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull(),
    );
  });

  it('releases the camera in the background', async () => {
    const platform = await openScanner();
    await screen.findByTestId('camera-view');

    platform.setAppState('background');

    await waitFor(() => expect(screen.queryByTestId('camera-view')).toBeNull());
  });

  it('turns on the torch', async () => {
    await openScanner();

    await userEvent.press(await screen.findByRole('switch', { name: 'Flashlight' }));

    await waitFor(() => expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true));
  });
});

describe('a tag', () => {
  it('disables the shutter while it is being read', async () => {
    const platform = await openScanner();
    platform.textRecognizer.recognizeText.mockReturnValue(new Promise(() => undefined));

    await takePhoto(platform);

    expect(await screen.findByText('Reading the tag…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('opens an empty form when recognition fails', async () => {
    const platform = await openScanner();
    platform.textRecognizer.recognizeText.mockRejectedValue(new Error('recognition failed'));

    await takePhoto(platform);

    expect(await screen.findAllByText(/We couldn't read this/)).toHaveLength(3);
  });

  it('reports a failed capture', async () => {
    const platform = await openScanner();
    platform.capturePhoto.mockRejectedValue(new Error('capture failed'));

    await takePhoto(platform);

    expect(await screen.findByText(/That photo didn't come through/)).toBeOnTheScreen();
  });

  it('switches to receipts instead of opening the form for a receipt', async () => {
    const platform = await openScanner();
    await takePhoto(platform, buildReceiptPage());

    await pressButton('Scan as a receipt');

    expect(await screen.findByRole('radio', { name: 'Receipt', checked: true })).toBeOnTheScreen();
    expect(screen.queryByText('Check the tag')).toBeNull();
  });
});

describe('a receipt', () => {
  it('opens the review after one photo that includes the subtotal', async () => {
    const platform = await openReceiptScanner();

    await takePhoto(platform, buildReceiptPage());

    expect(await screen.findByText('Check the receipt')).toBeOnTheScreen();
  });

  it('asks for the next part when the photo ends above the subtotal', async () => {
    const platform = await openReceiptScanner();

    await takePhoto(platform, TOP_PAGE);

    expect(await screen.findByText('Now the next part')).toBeOnTheScreen();
  });

  it('lists the lines of overlapping photos once', async () => {
    const platform = await openReceiptScanner();
    await takePhoto(platform, TOP_PAGE);
    await screen.findByText('Now the next part');

    await takePhoto(platform, TOP_PAGE, BOTTOM_PAGE);

    expect(await screen.findByText('3 items')).toBeOnTheScreen();
  });

  it('keeps its photo when the removal is cancelled', async () => {
    const platform = await openReceiptScanner();
    await takePhoto(platform, TOP_PAGE);

    await pressButton('Remove photo 1');
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('starts over when its only photo is removed', async () => {
    const platform = await openReceiptScanner();
    await takePhoto(platform, TOP_PAGE);

    await pressButton('Remove photo 1');
    await pressButton('Yes, remove');

    expect(await screen.findByText('Frame the receipt')).toBeOnTheScreen();
  });

  it('opens an empty review when recognition fails', async () => {
    const platform = await openReceiptScanner();
    platform.textRecognizer.recognizeText.mockRejectedValue(new Error('recognition failed'));

    await takePhoto(platform);

    expect(await screen.findByText("We couldn't read any items")).toBeOnTheScreen();
  });

  it('refuses a refund receipt', async () => {
    const platform = await openReceiptScanner();

    await takePhoto(
      platform,
      buildReceiptPage({ items: [['700456', 'BATH TOWEL', '19.99-']], subtotal: '19.99-' }),
    );

    expect(await screen.findByText("That's a refund receipt")).toBeOnTheScreen();
  });

  it('takes no photo while an earlier draft is waiting', async () => {
    const platform = await openReceiptScanner();
    await takePhoto(platform, buildReceiptPage());

    await pressButton('Back');

    expect(await screen.findByText('You have an unsaved receipt')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('discards the earlier draft to start a new one', async () => {
    const platform = await openReceiptScanner();
    await takePhoto(platform, buildReceiptPage());
    await pressButton('Back');

    await pressButton('Start a new one');
    await pressButton('Yes, discard');

    expect(await screen.findByText('Frame the receipt')).toBeOnTheScreen();
  });
});
