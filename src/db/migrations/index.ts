import { CREATE_TABLES } from './v1-tables';
import { CREATE_TOTALS_INDEXES } from './v1-totals-indexes';
import { CREATE_TRANSACTION_INDEXES } from './v1-transaction-indexes';
import { INDEX_LOAD_NUMBERS } from './v2-load-number-index';

/** The statements of each database version, in order. Append only: a released migration never changes. */
export const MIGRATIONS: string[][] = [
  [...CREATE_TABLES, ...CREATE_TRANSACTION_INDEXES, ...CREATE_TOTALS_INDEXES],
  INDEX_LOAD_NUMBERS,
];
