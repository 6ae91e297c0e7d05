import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './encodePhoto';
import { allocateTemporaryFile, getTemporaryDirectory } from './temporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** `bytesPerPixel` is the encoded size at quality 1; it falls in proportion to the quality. */
function createSource({ width, height, bytesPerPixel = 0.1, directory = Paths.cache }) {
  const unreleased = new Set();
  function trackRelease(object) {
    unreleased.add(object);
    return Object.assign(object, { release: () => unreleased.delete(object) });
  }
  function createImage(size) {
    return trackRelease({
      ...size,
      async saveAsync({ compress }) {
        const file = allocateTemporaryFile('jpg');
        file.write(new Uint8Array(Math.round(size.width * size.height * bytesPerPixel * compress)));
        return { uri: file.uri, ...size };
      },
    });
  }
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = { width, height };
    return trackRelease({
      resize: (target) =>
        (size = { width: target.width, height: Math.round((target.width * height) / width) }),
      renderAsync: async () => createImage(size),
    });
  });
  const source = new File(directory, 'source.jpg');
  source.write('original');
  return { source, unreleased };
}

it.each([
  ['portrait', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
  ['landscape', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
])('scales a %s tag to 1,600 pixels on its long side', async (orientation, size, expectedSize) => {
  const { source } = createSource(size);

  expect(await encodePhoto(source.uri, 'tag')).toMatchObject(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { source } = createSource({ width: 640, height: 480 });

  expect(await encodePhoto(source.uri, 'tag')).toMatchObject({ width: 640, height: 480 });
});

it('lowers the quality before the resolution', async () => {
  const { source } = createSource({ width: 1600, height: 1200, bytesPerPixel: 0.5 });

  const photo = await encodePhoto(source.uri, 'tag');

  expect(photo.width).toBe(1600);
  expect(new File(photo.uri).size).toBeLessThanOrEqual(500_000);
});

it('keeps a tag within 500 KB when the lowest quality is not enough', async () => {
  const { source } = createSource({ width: 1600, height: 1200, bytesPerPixel: 1 });

  const photo = await encodePhoto(source.uri, 'tag');

  expect(new File(photo.uri).size).toBeLessThanOrEqual(500_000);
});

it('keeps the width of a long receipt screenshot', async () => {
  const { source } = createSource({ width: 1170, height: 5000 });

  expect(await encodePhoto(source.uri, 'receipt')).toMatchObject({ width: 1170, height: 5000 });
});

it('scales a receipt photo to 6 megapixels', async () => {
  const { source } = createSource({ width: 3024, height: 4032 });

  expect(await encodePhoto(source.uri, 'receipt')).toMatchObject({ width: 2121, height: 2828 });
});

it('deletes encodings that were too large', async () => {
  const { source } = createSource({ width: 1600, height: 1200, bytesPerPixel: 1 });
  const fileCount = getTemporaryDirectory().exists ? getTemporaryDirectory().list().length : 0;

  await encodePhoto(source.uri, 'tag');

  expect(getTemporaryDirectory().list()).toHaveLength(fileCount + 1);
});

it('deletes a cached source', async () => {
  const { source } = createSource({ width: 640, height: 480 });

  await encodePhoto(source.uri, 'tag');

  expect(source.exists).toBe(false);
});

it('keeps a source outside the cache', async () => {
  const { source } = createSource({ width: 640, height: 480, directory: Paths.document });

  await encodePhoto(source.uri, 'tag');

  expect(source.exists).toBe(true);
});

it('releases every bitmap and context', async () => {
  const { source, unreleased } = createSource({ width: 1600, height: 1200, bytesPerPixel: 1 });

  await encodePhoto(source.uri, 'tag');

  expect(unreleased.size).toBe(0);
});
