import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/services/permissions';

import { ConfirmSheet } from './ConfirmSheet';

type PromptStep = 'idle' | 'offered' | 'answered';

const PromptStepContext = createContext<[PromptStep, (step: PromptStep) => void] | null>(null);

function usePromptStep(): [PromptStep, (step: PromptStep) => void] {
  const state = use(PromptStepContext);
  if (!state) throw new Error('The notification prompt requires a NotificationPromptProvider.');
  return state;
}

/** Goes above the sheet provider, so that a sheet's content can offer notifications too. */
export function NotificationPromptProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState<PromptStep>('idle');
  return <PromptStepContext value={state}>{children}</PromptStepContext>;
}

/**
 * Returns offerNotifications, to call after a subscription, watch or receipt is saved. It explains
 * notifications and then asks the system, only while that has never been asked and at most once per launch.
 */
export function useNotificationPrompt(): () => void {
  const [step, setStep] = usePromptStep();
  return () => {
    if (step === 'idle') setStep('offered');
  };
}

export function NotificationPromptSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  const [step, setStep] = usePromptStep();
  if (step !== 'offered' || status !== 'undetermined') return null;
  return (
    <ConfirmSheet
      title={t('notificationPrompt.title')}
      message={t('notificationPrompt.message')}
      confirmLabel={t('notificationPrompt.allow')}
      cancelLabel={t('notificationPrompt.decline')}
      onConfirm={requestPermission}
      onClose={() => setStep('answered')}
    />
  );
}
