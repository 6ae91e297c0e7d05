import alerts from './alerts.json';
import common from './common.json';
import deal from './deal.json';
import feed from './feed.json';
import lists from './lists.json';
import map from './map.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import outbox from './outbox.json';
import receiptReview from './receiptReview.json';
import receipts from './receipts.json';
import scan from './scan.json';
import search from './search.json';
import settings from './settings.json';
import shopping from './shopping.json';
import tagReview from './tagReview.json';
import warehouses from './warehouses.json';
import watch from './watch.json';

export const en = {
  alerts,
  common,
  deal,
  feed,
  lists,
  map,
  notifications,
  onboarding,
  outbox,
  receiptReview,
  receipts,
  scan,
  search,
  settings,
  shopping,
  tagReview,
  warehouses,
  watch,
};
