import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a remote photo as a downloaded JPEG file', async () => {
  await sharing.sharePhoto('https://api.example.com/media/a', 'Skillet');

  const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(fileUri)).toMatchObject({ exists: true, extension: '.jpg' });
});

it('shares a local photo without a download', async () => {
  await sharing.sharePhoto('file:///files/tag.jpg', 'Skillet');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///files/tag.jpg', {
    dialogTitle: 'Skillet',
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

it("shares text with the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Skillet, $14.97');

  expect(share).toHaveBeenCalledWith({ message: 'Skillet, $14.97' });
});
