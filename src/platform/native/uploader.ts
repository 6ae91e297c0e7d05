import ReactNativeBlobUtil from 'react-native-blob-util';

import type { RequestHeaders, Uploader } from '../types';

/** react-native-blob-util reads a plain path, and does not decode percent escapes. */
function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function lowerCaseNames(headers: RequestHeaders): RequestHeaders {
  return Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));
}

export const uploader: Uploader = {
  async uploadFile({ url, fileUri, headers, timeoutMs }) {
    const data = ReactNativeBlobUtil.wrap(toFilePath(fileUri));
    const request = ReactNativeBlobUtil.config({ timeout: timeoutMs }).fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [{ name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data }],
    );

    // On Android `timeout` covers connecting and reading, but not a stalled write. Progress restarts this
    // timer, so that a slow upload can still finish.
    const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => request.cancel(), timeoutMs);
    let timer = startTimer();
    request.uploadProgress(() => {
      clearTimeout(timer);
      timer = startTimer();
    });

    const response = await request.finally(() => clearTimeout(timer));
    // The status and headers arrive in a separate event. When the response overtakes it, iOS lacks the
    // headers and Android both; a rejection makes the outbox retry.
    const { status, headers: responseHeaders } = response.info();
    if (!status) throw new Error('The upload response has no HTTP status.');
    return { status, headers: lowerCaseNames(responseHeaders ?? {}), body: await response.text() };
  },
};
