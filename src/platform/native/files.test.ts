import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from './files';
import { allocateTemporaryFile, getTemporaryDirectory } from './temporaryFiles';

// jest-expo backs expo-file-system with the library's own in-memory implementation.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

beforeEach(async () => {
  await files.clearFiles();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

function failDownloadMidway() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
}

it('reads null for a missing file', async () => {
  expect(await files.readText('feed.json')).toBeNull();
});

it('lists no files before the first write', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

it('replaces the text of an existing file', async () => {
  await files.writeText('feed.json', 'first');

  await files.writeText('feed.json', 'second');

  expect(await files.readText('feed.json')).toBe('second');
});

it('keeps the previous text when a write fails', async () => {
  await files.writeText('feed.json', 'first');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    write.call(this, text.slice(0, 2));
    throw new Error('No space left on device');
  });

  await expect(files.writeText('feed.json', 'second')).rejects.toThrow('No space');

  expect(await files.readText('feed.json')).toBe('first');
});

it('copies a photo into the document directory', async () => {
  const source = allocateTemporaryFile('jpg');
  source.write('pixels');

  await files.copyFile(source.uri, 'tag.jpg');

  expect(files.getUri('tag.jpg')).toBe(`${Paths.document.uri}files/tag.jpg`);
  expect(await files.readText('tag.jpg')).toBe('pixels');
});

it('stores a download requested with the given headers', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const headers = { 'X-Device-Id': 'device' };

  await files.downloadFile('https://api.example.com/a.jpg', 'a.jpg', headers);

  expect(download).toHaveBeenCalledWith('https://api.example.com/a.jpg', expect.any(File), { headers });
  expect(await files.listFileNames()).toEqual(['a.jpg']);
});

it('leaves no partial file after an interrupted download', async () => {
  failDownloadMidway();

  await expect(files.downloadFile('https://api.example.com/a.jpg', 'a.jpg', {})).rejects.toThrow('reset');

  expect(await files.hasFile('a.jpg')).toBe(false);
  expect(getTemporaryDirectory().list()).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('clears stored files, temporary photos and the image cache', async () => {
  await files.writeText('feed.json', 'text');
  const photo = allocateTemporaryFile('jpg');
  photo.write('pixels');

  await files.clearFiles();

  expect(await files.listFileNames()).toEqual([]);
  expect(photo.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('leaves the rest of the document directory when clearing', async () => {
  const database = new File(Paths.document, 'tagdrop.db');
  database.write('rows');

  await files.clearFiles();

  expect(database.exists).toBe(true);
});
