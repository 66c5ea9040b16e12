import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';

export async function read(imageUri: string): Promise<string> {
  // The extractor ignores EXIF orientation; rendering the photo again turns it upright.
  const rendered = await ImageManipulator.manipulate(imageUri).renderAsync();
  const upright = await rendered.saveAsync();
  try {
    return (await extractTextFromImage(upright.uri)).join('\n');
  } finally {
    new File(upright.uri).delete();
    rendered.release();
  }
}
