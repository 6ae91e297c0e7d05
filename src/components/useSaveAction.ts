import { useTranslation } from 'react-i18next';

import { useToast, type ToastOptions } from './Toast';

/**
 * Returns runSave, which awaits a write to the phone's storage and shows a toast when it fails, or
 * `successToast` when it succeeds. It resolves to whether the write was stored, and never rejects.
 */
export function useSaveAction(): (write: Promise<unknown>, successToast?: ToastOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return (write, successToast) =>
    write.then(
      () => {
        if (successToast) showToast(successToast);
        return true;
      },
      () => {
        showToast({ message: t('saveFailed') });
        return false;
      },
    );
}
