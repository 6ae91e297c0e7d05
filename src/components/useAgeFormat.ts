import { useTranslation } from 'react-i18next';

import { getAge } from '@/utils/dates';
import { useNow } from '@/utils/useNow';

/** Returns formatAge: "2 h ago", or "2 h" in the `shortAge` style. */
export function useAgeFormat(style: 'age' | 'shortAge' = 'age'): (instant: string | number) => string {
  const { t } = useTranslation();
  const now = useNow();
  return (instant) => {
    const { unit, count } = getAge(instant, now);
    return t(`${style}.${unit}`, { count });
  };
}
