import TextRecognition from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const PHOTO = { uri: 'file:///cache/tag.jpg', width: 1200, height: 1600 };
const FRAME = { left: 10, top: 20, width: 100, height: 30 };

function recognizeBlocks(...blocks) {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: blocks.map((lines) => ({ lines })) });
  return textRecognizer.recognizeText(PHOTO);
}

it('passes the file:// URI that iOS requires', async () => {
  await recognizeBlocks();

  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/tag.jpg');
});

it("returns the lines of every block on a page of the photo's size", async () => {
  const page = await recognizeBlocks([{ text: '123456', frame: FRAME }], [{ text: '14.97', frame: FRAME }]);

  expect(page).toMatchObject({ width: 1200, height: 1600, lines: [{ text: '123456' }, { text: '14.97' }] });
});

it('keeps the corner order of a rotated line', async () => {
  const corners = [
    [50, 10],
    [50, 110],
    [20, 110],
    [20, 10],
  ];
  const cornerPoints = corners.map(([x, y]) => ({ x, y }));

  const page = await recognizeBlocks([{ text: '14.97', cornerPoints, frame: FRAME }]);

  expect(page.lines[0].corners).toEqual(corners);
});

it.each([[undefined], [[]]])('uses the frame when cornerPoints is %j', async (cornerPoints) => {
  const page = await recognizeBlocks([{ text: '14.97', cornerPoints, frame: FRAME }]);

  expect(page.lines[0].corners).toEqual([
    [10, 20],
    [110, 20],
    [110, 50],
    [10, 50],
  ]);
});

it('omits a line without geometry', async () => {
  const page = await recognizeBlocks([{ text: '14.97' }]);

  expect(page.lines).toEqual([]);
});
