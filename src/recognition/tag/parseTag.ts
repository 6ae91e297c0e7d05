import type { RecognizedPage } from '@/platform/types';
import { toAmount } from '@/utils/money';

import { getCenterX, getCenterY, getCharacterWidth, getUprightBoxes, type TextBox } from '../layout/boxes';
import { joinAdjacentBoxes } from '../layout/joinBoxes';
import { isReceiptPhoto } from '../receipt/detectReceipt';
import type { TagDraft } from '../types';

import { findDescription } from './description';
import { findItemNumber } from './itemNumber';
import { findPrices, findWasPrice, isAbovePrice, type PriceBox } from './price';

/** Relative to the description. A smaller amount is a unit price or a regular price. */
const MIN_PRICE_HEIGHT = 1.4;
/** From the item number's left edge to the price's right edge, in heights of the item number. */
const MIN_TAG_WIDTH = 4;
/** A character's usual height, relative to its width. */
const CHARACTER_ASPECT_RATIO = 1.65;

const EMPTY_DRAFT: TagDraft = {
  itemNumber: null,
  description: null,
  price: null,
  wasPrice: null,
  hasAsterisk: false,
  isPerPound: false,
  isReceipt: false,
};

/** Recognizers pad a box's height by different amounts, so the character width also counts toward it. */
function normalizeHeight(box: TextBox): TextBox {
  return { ...box, height: Math.sqrt(box.height * CHARACTER_ASPECT_RATIO * getCharacterWidth(box)) };
}

/** Whether an isolated asterisk is level with the item number and above the price's right end. */
function hasCornerAsterisk(boxes: TextBox[], numberBox: TextBox, priceBox?: TextBox): boolean {
  const minX = priceBox ? getCenterX(priceBox) : numberBox.right;
  const maxX = priceBox ? priceBox.right + priceBox.height : numberBox.left + 14 * numberBox.height;
  return boxes.some(
    (box) =>
      /^(?:[^A-Z*]+ )?\*$/.test(box.text) &&
      Math.abs(box.rightY - numberBox.rightY) < 1.3 * numberBox.height &&
      (box === numberBox || (box.right > minX && box.right < maxX)),
  );
}

/** Reads the tag that holds price, or the most prominent tag when there is no price. */
function readTag(boxes: TextBox[], price?: PriceBox): TagDraft | null {
  const number = findItemNumber(boxes, price?.box);
  // The price is taller than any item number. Otherwise it was not read, and this is a lesser amount.
  if (!number && (!price || (findItemNumber(boxes)?.box.height ?? 0) > price.box.height)) return null;
  // The unit price prints below the item number, and the price to its right.
  if (number && price && price.box.right - number.box.left < MIN_TAG_WIDTH * number.box.height) return null;
  const tagBoxes = boxes.filter(
    (box) =>
      (!price || isAbovePrice(box, price.box)) &&
      (!number || getCenterY(box) > getCenterY(number.box) + 0.3 * number.box.height),
  );
  const description = findDescription(tagBoxes, number?.box);
  if (price && price.box.height < MIN_PRICE_HEIGHT * description.lineHeight) return null;

  const amount = price?.amount ?? null;
  const wasPrice = price && amount !== null ? findWasPrice(tagBoxes, price.box, amount) : null;
  return {
    ...EMPTY_DRAFT,
    itemNumber: number?.itemNumber ?? null,
    description: description.text,
    price: amount === null ? null : toAmount(amount),
    wasPrice: wasPrice === null ? null : toAmount(wasPrice),
    hasAsterisk: number !== undefined && hasCornerAsterisk(boxes, number.box, price?.box),
    isPerPound: description.isPerPound,
  };
}

function readProminentTag(boxes: TextBox[], pageRadius: number): TagDraft {
  const [price, nextPrice] = findPrices(boxes, pageRadius);
  const draft = price && readTag(boxes, price);
  if (!draft) return readTag(boxes) ?? { ...EMPTY_DRAFT };
  if (draft.itemNumber !== null || draft.description !== null || !nextPrice) return draft;
  // An amount with nothing above it is on packaging or a sign.
  const nextDraft = readTag(boxes, nextPrice);
  return nextDraft?.itemNumber ? nextDraft : draft;
}

/** Parses the photo of a shelf tag. Of several tags, it reads the one with the tallest, most central price. */
export function parseTag(page: RecognizedPage): TagDraft {
  if (isReceiptPhoto(page)) return { ...EMPTY_DRAFT, isReceipt: true };
  const pageRadius = Math.hypot(page.width, page.height) / 2;
  const boxes = getUprightBoxes(page);
  const draft = readProminentTag(joinAdjacentBoxes(boxes).map(normalizeHeight), pageRadius);
  if (draft.itemNumber !== null && draft.price !== null) return draft;
  // Joining can attach nearby text to the item number or the price.
  const unjoinedDraft = readProminentTag(boxes.map(normalizeHeight), pageRadius);
  return unjoinedDraft.itemNumber !== null && unjoinedDraft.price !== null ? unjoinedDraft : draft;
}
