import { useStore } from 'zustand';

import type { RequestHeaders } from '@/platform/types';

import { getMediaFileName } from './cache/offlineMedia';
import { useSession } from './session/SessionProvider';

/** The API's photo URLs are relative to it. An unsent record has the URI of a local file instead. */
function isApiPath(url: string): boolean {
  return url.startsWith('/');
}

/** Returns a function that makes a deal's `photoUrl` or `thumbnailUrl` loadable. */
export function useMediaUrl(): (url: string) => string {
  const { apiUrl } = useSession().platform;
  return (url) => (isApiPath(url) ? apiUrl + url : url);
}

export interface PhotoSource {
  uri: string;
  headers?: RequestHeaders;
}

/**
 * Returns a function that gives the image source of a receipt photo or of claim evidence: the file kept
 * for offline use, or else the API's URL with the header that a private photo requires.
 */
export function useReceiptPhotoSource(): (url: string) => PhotoSource {
  const { api, platform, stores } = useSession();
  const fileNames = useStore(stores.offlineMedia, (state) => state.fileNames);
  return (url) => {
    if (!isApiPath(url)) return { uri: url };
    const fileName = getMediaFileName(url);
    if (fileNames.includes(fileName)) return { uri: platform.files.getUri(fileName) };
    return { uri: platform.apiUrl + url, headers: api.headers };
  };
}
