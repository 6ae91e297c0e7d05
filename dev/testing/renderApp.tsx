import { App } from '@/App';
import { render, screen, waitFor } from '@testing-library/react-native';

import { createTestPlatform, type TestPlatform } from './createTestPlatform';

let runningPlatform: TestPlatform | undefined;

// Closing the session waits for the write in flight, so a stalled one has to end.
afterEach(() => runningPlatform?.api.clearFaults());

/** Starts the whole app and waits for its first screen. `path` is opened as a tagdrop:// link. */
export async function renderApp(
  platform: TestPlatform = createTestPlatform(),
  path?: string,
): Promise<TestPlatform> {
  runningPlatform = platform;
  if (path !== undefined) platform.notifications.getInitialUrl.mockResolvedValue(`tagdrop://${path}`);
  await render(<App platform={platform} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return platform;
}
