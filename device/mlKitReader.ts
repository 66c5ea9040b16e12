import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { textInRows } from '../rules/textRows';

export async function read(imageUri: string): Promise<string> {
  // The Devanagari model reads Latin as well.
  const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.DEVANAGARI);
  return textInRows(
    blocks.flatMap(({ lines }) =>
      lines.map(({ text, frame }) => ({ text, left: 0, top: 0, height: 0, ...frame })),
    ),
  );
}
