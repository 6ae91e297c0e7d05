import { App } from '@/App';
import { render, screen, waitFor } from '@testing-library/react-native';

import { createTestPlatform, type TestPlatform } from './createTestPlatform';

/** Starts the whole app and waits for its first screen. `path` is opened as a tagdrop:// link. */
export async function renderApp(
  platform: TestPlatform = createTestPlatform(),
  path?: string,
): Promise<TestPlatform> {
  if (path !== undefined) platform.notifications.getInitialUrl.mockResolvedValue(`tagdrop://${path}`);
  await render(<App platform={platform} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return platform;
}
