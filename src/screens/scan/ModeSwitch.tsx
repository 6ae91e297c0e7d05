import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import type { Scanner } from './useScanner';

const MODES = ['tag', 'receipt'] as const;

export function ModeSwitch({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <SegmentedControl
      label={t('modeLabel')}
      options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      value={scanner.mode}
      onChange={(mode) => !scanner.isReading && scanner.setMode(mode)}
    />
  );
}
