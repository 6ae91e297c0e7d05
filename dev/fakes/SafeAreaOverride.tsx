import type { ReactElement } from 'react';

/** A page cannot set env(safe-area-inset-*), so this overrides the padding of elements that read it. */
export function SafeAreaOverride({ top, bottom }: { top: number; bottom: number }): ReactElement {
  return (
    <style>
      {`[style*="safe-area-inset-top"] { padding-top: ${top}px !important; }
        [style*="safe-area-inset-bottom"] { padding-bottom: ${bottom}px !important; }`}
    </style>
  );
}
