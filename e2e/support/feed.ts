import type { Page } from '@playwright/test';

/** The cards' descriptions. The list recycles its cells, so their order in the document is arbitrary. */
export function listCardsInVisualOrder(page: Page): Promise<(string | undefined)[]> {
  return page.getByTestId('deal-card').evaluateAll((cards) =>
    cards
      .map((card) => ({ label: card.getAttribute('aria-label'), box: card.getBoundingClientRect() }))
      .sort((left, right) => left.box.top - right.box.top || left.box.left - right.box.left)
      .map(({ label }) => label?.split(',')[0]),
  );
}
