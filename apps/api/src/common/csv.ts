import { applyDecorators, Header } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { IsoTime } from '@yvo/contract';
import { wallClock } from '@yvo/rules';
import { stringify } from 'csv-stringify/sync';

/** For a route that answers with `toCsv`. */
export const CsvFile = (name: string) =>
  applyDecorators(
    ApiProduces('text/csv'),
    Header('Content-Type', 'text/csv; charset=utf-8'),
    Header('Content-Disposition', `attachment; filename="${name}.csv"`),
  );

/** No cell runs as a formula, and the byte order mark keeps accents right in Excel. */
export const toCsv = (rows: (string | number)[][]) =>
  stringify(rows, {
    escape_formulas: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });

/** `YYYY-MM-DD HH:MM` at the venue, which spreadsheets read and sort. */
export const venueTime = (time: IsoTime, timeZone: string) =>
  wallClock(Date.parse(time), timeZone)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
