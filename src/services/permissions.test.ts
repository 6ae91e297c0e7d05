import { act, waitFor } from '@testing-library/react-native';

import { createTestPlatform, TEST_POSITION } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { usePermission, usePosition } from './permissions';

async function renderLocation(location) {
  const platform = createTestPlatform({ permissions: { location } });
  const { result } = await renderService(platform, () => ({
    ...usePermission('location'),
    ...usePosition(),
  }));
  await waitFor(() => expect(result.current.status).toBe(location));
  return { platform, result };
}

test('a permission changed in system settings is read on foreground', async () => {
  const { platform, result } = await renderLocation('blocked');
  platform.permissions.location = 'granted';

  await act(() => platform.setAppState('active'));

  await waitFor(() => expect(result.current.status).toBe('granted'));
});

test('the position is not read without permission', async () => {
  const { platform, result } = await renderLocation('undetermined');

  expect(result.current).toMatchObject({ position: null, isLocating: false });
  expect(platform.location.getPosition).not.toHaveBeenCalled();
});

test('the position is read once permission is granted', async () => {
  const { result } = await renderLocation('undetermined');

  await act(() => result.current.requestPermission());

  await waitFor(() => expect(result.current.position).toEqual(TEST_POSITION));
});
