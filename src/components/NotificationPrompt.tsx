import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/services/permissions';

import { ConfirmSheet } from './ConfirmSheet';

const NotificationPromptContext = createContext<(() => void) | null>(null);

/**
 * Returns offerNotifications, to call after a subscription, watch or receipt is saved. It explains
 * notifications and then asks the system, only while that has never been asked and at most once per launch.
 */
export function useNotificationPrompt(): () => void {
  const offerNotifications = use(NotificationPromptContext);
  if (!offerNotifications) throw new Error('useNotificationPrompt requires a NotificationPromptProvider.');
  return offerNotifications;
}

export function NotificationPromptProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  const [step, setStep] = useState<'idle' | 'offered' | 'answered'>('idle');

  function offerNotifications(): void {
    setStep((current) => (current === 'idle' ? 'offered' : current));
  }

  return (
    <NotificationPromptContext value={offerNotifications}>
      {children}
      {step === 'offered' && status === 'undetermined' && (
        <ConfirmSheet
          title={t('notificationPrompt.title')}
          message={t('notificationPrompt.message')}
          confirmLabel={t('notificationPrompt.allow')}
          cancelLabel={t('notificationPrompt.decline')}
          onConfirm={requestPermission}
          onClose={() => setStep('answered')}
        />
      )}
    </NotificationPromptContext>
  );
}
