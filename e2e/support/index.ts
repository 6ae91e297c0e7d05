export { expect } from '@playwright/test';

export { createItemNumber, getDateDaysAgo, type ApiClient } from './apiClient';
export type { AppDriver } from './appDriver';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
