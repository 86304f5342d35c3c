import { isRecord } from '@yvo/rules';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Opens the phone's share sheet with the file. A browser downloads it. */
export async function shareFile({ name, mimeType, content }: TextFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Opens the print dialog, which can also save a PDF. The caller escapes what goes into the page. */
export const printPage = (html: string) =>
  printAsync({ html }).catch((error: unknown) => {
    // iOS reports a closed dialog as an error.
    if (!isRecord(error) || error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
