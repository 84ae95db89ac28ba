import { File } from 'expo-file-system';

export async function readFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}
