import type { Person, ServiceRecordRow } from '@yvo/contract';
import { CONFIRMED_BY } from '@yvo/rules';
import escapeHtml from 'escape-html';
import { toCsv, venueTime } from '../../common/csv';

const HEADINGS = [
  'Date',
  'Opportunity',
  'Partner',
  'Hours',
  'Service hours',
  'Confirmed by',
];

const cells = (row: ServiceRecordRow) => [
  venueTime(row.startAt, row.timeZone).slice(0, 10),
  row.title,
  row.partnerName,
  row.hours,
  row.serviceHours,
  CONFIRMED_BY[row.method],
];

export const serviceRecordCsv = (rows: ServiceRecordRow[]) =>
  toCsv([HEADINGS, ...rows.map(cells)]);

const tableRow = (tag: 'th' | 'td', values: (string | number)[]) =>
  `<tr>${values.map((value) => `<${tag}><bdi>${escapeHtml(String(value))}</bdi></${tag}>`).join('')}</tr>`;

const STYLE = `
  body { font: 11pt/1.4 system-ui, sans-serif; color: #111; margin: 32px }
  h1 { font: 600 22pt Georgia, serif; margin: 0 0 4px }
  table { border-collapse: collapse; width: 100%; margin: 20px 0 }
  th, td { text-align: left; vertical-align: top; padding: 6px 8px; border-bottom: 1px solid #bbb; overflow-wrap: break-word }
  tr { break-inside: avoid }
  tr > :first-child { white-space: nowrap }
  tr > :nth-child(4), tr > :nth-child(5) { text-align: right }`;

export function serviceRecordPage(
  { displayName, handle }: Omit<Person, 'id'>,
  rows: ServiceRecordRow[],
  madeOn: string,
): string {
  const total = (figure: 'hours' | 'serviceHours') =>
    Number(rows.reduce((sum, row) => sum + row[figure], 0).toFixed(2));
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Service record</title><style>${STYLE}</style></head>
<body>
<h1>Service record</h1>
<p><bdi>${escapeHtml(displayName)}</bdi> (@${escapeHtml(handle)}), as of ${madeOn}</p>
<table>
<thead>${tableRow('th', HEADINGS)}</thead>
<tbody>
${rows.map((row) => tableRow('td', cells(row))).join('\n')}
${tableRow('th', ['Total', `${rows.length} attended`, '', total('hours'), total('serviceHours'), ''])}
</tbody>
</table>
<p>Hours are the scheduled length of each opportunity. The partner sets its service hours.
${CONFIRMED_BY.location} means that the member's phone reported being at the venue while check-in was open.
${CONFIRMED_BY.staff} means that the partner's staff confirmed the member was there.</p>
</body>
</html>`;
}
