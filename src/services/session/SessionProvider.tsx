import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

import type { Session } from './types';

type SessionState = [session: Session, replaceSession: (session: Session) => void];

const SessionContext = createContext<SessionState | null>(null);

interface SessionProviderProps {
  initialSession: Session;
  children: ReactNode;
}

/** Remounts `children` when the session is replaced, so that no state of the old device survives. */
export function SessionProvider({ initialSession, children }: SessionProviderProps): ReactElement {
  const [session, setSession] = useState(initialSession);
  return (
    <SessionContext key={session.deviceId} value={[session, setSession]}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionState(): SessionState {
  const state = use(SessionContext);
  if (!state) throw new Error('useSession requires a SessionProvider.');
  return state;
}

export function useSession(): Session {
  return useSessionState()[0];
}
