import type { CSSProperties } from 'react';

/** The preview's own controls use plain DOM elements and fixed colors: they are not part of the app. */
export const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  zIndex: 10_000,
  border: '1px solid #666',
  borderRadius: 12,
  background: '#222',
  color: '#fff',
  colorScheme: 'dark',
  font: '13px system-ui, sans-serif',
};
