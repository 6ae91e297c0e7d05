import ReactNativeBlobUtil from 'react-native-blob-util';

import { uploader } from './uploader';

jest.mock('react-native-blob-util', () => ({ config: jest.fn(), wrap: (path) => `wrapped:${path}` }));

const TIMEOUT_MS = 15_000;

function startUpload(fileUri = 'file:///files/tag.jpg') {
  const native = {};
  const request = new Promise((resolve, reject) => {
    native.respond = (info, body = '') => resolve({ info: () => info, text: () => body });
    native.fail = reject;
  });
  request.cancel = () => native.fail(new Error('canceled'));
  request.uploadProgress = (listener) => (native.reportProgress = listener);
  native.fetch = jest.fn(() => request);
  jest.mocked(ReactNativeBlobUtil.config).mockReturnValue(native);

  const url = 'https://api.example.com/media';
  const result = uploader.uploadFile({
    url,
    fileUri,
    headers: { 'X-Device-Id': 'id' },
    timeoutMs: TIMEOUT_MS,
  });
  return { native, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('posts the decoded path as the multipart field "file"', () => {
  const { native } = startUpload('file:///Application%20Support/tag.jpg');

  expect(native.fetch).toHaveBeenCalledWith(
    'POST',
    'https://api.example.com/media',
    { 'X-Device-Id': 'id', 'Content-Type': 'multipart/form-data' },
    [
      {
        name: 'file',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: 'wrapped:/Application Support/tag.jpg',
      },
    ],
  );
});

it('resolves for an error status, with lower-case header names', async () => {
  const { native, result } = startUpload();

  native.respond({ status: 429, headers: { 'Retry-After': '30' } }, '{}');

  expect(await result).toEqual({ status: 429, headers: { 'retry-after': '30' }, body: '{}' });
});

it('accepts a response without headers', async () => {
  const { native, result } = startUpload();

  native.respond({ status: 201 });

  expect(await result).toMatchObject({ status: 201, headers: {} });
});

it('rejects a response without a status', async () => {
  const { native, result } = startUpload();

  native.respond({});

  await expect(result).rejects.toThrow('no HTTP status');
});

it('rejects on a network failure', async () => {
  const { native, result } = startUpload();

  native.fail(new Error('Connection reset'));

  await expect(result).rejects.toThrow('Connection reset');
});

it('cancels an upload that makes no progress for timeoutMs', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(result).rejects.toThrow('canceled');
});

it('continues past timeoutMs while it makes progress', async () => {
  const { native, result } = startUpload();

  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  native.reportProgress();
  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  native.respond({ status: 201 });

  expect(await result).toMatchObject({ status: 201 });
});
