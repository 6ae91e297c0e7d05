export { parseReceipt } from './receipt/parseReceipt';
export { getSubtotalDifference } from './receipt/subtotalDifference';
export { toReadableCase } from './readableCase';
export { parseTag } from './tag/parseTag';
export type { ReceiptDraft, ReceiptDraftLine, TagDraft } from './types';
