import type { Uploader } from '@/platform/types';

export const fakeUploader: Uploader = {
  async uploadFile({ url, fileUri, headers, timeoutMs }) {
    const body = new FormData();
    body.append('file', await (await fetch(fileUri)).blob(), 'photo.jpg');
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers.entries()),
      body: await response.text(),
    };
  },
};
