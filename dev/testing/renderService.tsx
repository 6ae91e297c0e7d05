import { SessionProvider } from '@/services/session/SessionProvider';
import { createSession } from '@/services/session/createSession';
import type { Session } from '@/services/session/types';
import { useSync } from '@/services/session/useSync';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { TestPlatform } from './createTestPlatform';

let openSessions: { session: Session; platform: TestPlatform }[] = [];

afterEach(async () => {
  for (const { session, platform } of openSessions) {
    platform.api.clearFaults();
    await act(session.close);
  }
  openSessions = [];
});

/** Creates a session that is closed after the test. */
export async function openSession(platform: TestPlatform): Promise<Session> {
  const session = await createSession(platform);
  openSessions.push({ session, platform });
  return session;
}

/** Starts the app's data layer, with sync running, and renders `useService` in it. */
export async function renderService<Result, Props>(
  platform: TestPlatform,
  useService: (props: Props) => Result,
  initialProps?: Props,
) {
  const session = await openSession(platform);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <SessionProvider initialSession={session}>{children}</SessionProvider>
  );
  const rendered = await renderHook(
    (props: Props) => {
      useSync();
      return useService(props);
    },
    { wrapper, initialProps },
  );

  async function closeApp(): Promise<void> {
    await rendered.unmount();
    await session.close();
  }

  return { ...rendered, session, closeApp };
}
