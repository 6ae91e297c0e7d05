/** The device whose shopping list, watches, receipts and alerts the sample data fills. */
export const SAMPLE_DEVICE_ID = '5a3b1e00-0000-4000-8000-000000000001';

/** The devices that post the sample deals and report their price histories. */
export const CONTRIBUTOR_DEVICE_IDS = [
  '5a3b1e00-0000-4000-8000-000000000002',
  '5a3b1e00-0000-4000-8000-000000000003',
  '5a3b1e00-0000-4000-8000-000000000004',
] as const;
