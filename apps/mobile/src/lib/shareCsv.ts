import { shareFile } from '@/device/share';

/** Reading a reply as text drops its byte order mark, which Excel needs to show accents. */
export const shareCsv = (name: string, csv: string) =>
  shareFile({
    name: `${name}.csv`,
    mimeType: 'text/csv',
    content: csv.replace(/^\uFEFF?/, '\uFEFF'),
  });
