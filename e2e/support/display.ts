import type { CDPSession, Page } from '@playwright/test';

export interface Display {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const LARGE_DISPLAY: Display = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_DISPLAY: Display = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// An override lasts as long as the session that set it.
const sessions = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe area. */
export async function setDisplay(page: Page, { width, height, insets }: Display): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Uses Inter, which resembles a phone's system font, where it is installed. */
export async function installSystemFont(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const styles = {
      400: 'Regular',
      500: 'Medium',
      600: 'SemiBold',
      700: 'Bold',
      800: 'ExtraBold',
      900: 'Black',
    };
    for (const [weight, style] of Object.entries(styles)) {
      // "Segoe UI" is in react-native-web's system font stack, before any font that Linux has.
      document.fonts.add(new FontFace('Segoe UI', `local("Inter-${style}")`, { weight }));
    }
  });
}
