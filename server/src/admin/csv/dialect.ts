import type {Options} from 'csv-parse';

/** CSV as offices save it: any line break, rows of any length, padding, and the quote in RIN 15". */
export const dialect = {
  record_delimiter: ['\n', '\r\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_error: true,
  trim: true,
} satisfies Options;
