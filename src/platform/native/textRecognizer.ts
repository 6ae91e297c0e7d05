import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import type { RecognizedLine, TextRecognizer } from '../types';

/** ML Kit lists cornerPoints clockwise from the top left. On Android both it and `frame` can be absent. */
function getCorners({ cornerPoints, frame }: TextLine): RecognizedLine['corners'] | null {
  if (cornerPoints?.length === 4) {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    return [
      [topLeft.x, topLeft.y],
      [topRight.x, topRight.y],
      [bottomRight.x, bottomRight.y],
      [bottomLeft.x, bottomLeft.y],
    ];
  }
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}

export const textRecognizer: TextRecognizer = {
  async recognizeText({ uri, width, height }) {
    const { blocks } = await TextRecognition.recognize(uri);
    const lines = blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => {
        const corners = getCorners(line);
        return corners ? [{ text: line.text, corners }] : [];
      });
    return { width, height, lines };
  },
};
