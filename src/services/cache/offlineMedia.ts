import type { Receipt } from '@/api/generated';
import type { OutboxPhoto } from '@/outbox/entries';
import { addDays, getCalendarDate } from '@/utils/dates';

import type { SessionCore } from '../session/types';

import { getReceiptsQuery } from './queries';

// The image cache is evictable, so photos needed at the returns desk are kept as files of their own.
const MEDIA_FILE_PREFIX = 'media-';

type MediaContext = Pick<SessionCore, 'api' | 'platform' | 'stores'>;

export function getMediaFileName(url: string): string {
  return MEDIA_FILE_PREFIX + url.replace(/[^\w.-]/g, '_');
}

export async function listMediaFileNames({ files }: MediaContext['platform']): Promise<string[]> {
  return (await files.listFileNames()).filter((fileName) => fileName.startsWith(MEDIA_FILE_PREFIX));
}

async function reloadMediaFileNames({ platform, stores }: MediaContext): Promise<void> {
  stores.offlineMedia.setState({ fileNames: await listMediaFileNames(platform) });
}

/** Copies uploaded photos out of the outbox. A photo whose copy fails is downloaded by syncReceiptMedia. */
export async function keepUploadedPhotos(context: MediaContext, photos: OutboxPhoto[]): Promise<void> {
  const { files } = context.platform;
  await Promise.allSettled(
    photos.map(({ fileName, url }) => url && files.copyFile(files.getUri(fileName), getMediaFileName(url))),
  );
  await reloadMediaFileNames(context);
}

/** The photos of a receipt whose claim window is open, and the evidence for its lines. */
function getClaimPhotoUrls(receipt: Receipt): string[] {
  // The extra day covers a warehouse in an earlier time zone than the device's.
  if (addDays(receipt.claimableUntil, 1) < getCalendarDate(Date.now())) return [];
  const evidenceUrls = receipt.lines.map((line) => line.evidence?.photoUrl);
  return [receipt.imageUrl, ...receipt.additionalImageUrls, ...evidenceUrls].flatMap((url) => url ?? []);
}

/** Downloads the missing photos of the cached receipts and deletes every other kept photo. */
export async function syncReceiptMedia(context: SessionCore, signal?: AbortSignal): Promise<void> {
  const { api, cachePersistence, platform, queryClient } = context;
  const receipts = queryClient.getQueryData(getReceiptsQuery(api).queryKey);
  if (!receipts) return;
  // A cold start reads the stored receipts, so the files must not change before those do.
  await cachePersistence.waitUntilSaved();
  const urlsByFileName = new Map(
    receipts.flatMap(getClaimPhotoUrls).map((url) => [getMediaFileName(url), url]),
  );
  const storedFileNames = await listMediaFileNames(platform);

  for (const fileName of storedFileNames) {
    if (!urlsByFileName.has(fileName)) await platform.files.deleteFile(fileName);
  }
  await reloadMediaFileNames(context);
  for (const [fileName, url] of urlsByFileName) {
    if (storedFileNames.includes(fileName) || signal?.aborted) continue;
    // A failed download is repeated after the next fetch of the receipts.
    await platform.files.downloadFile(platform.apiUrl + url, fileName, api.headers).catch(() => undefined);
  }
  await reloadMediaFileNames(context);
}
