/** Adds load_number to transactions_by_time, so that sorting by it reads no table rows. */
export const INDEX_LOAD_NUMBERS = [
  'DROP INDEX transactions_by_time',
  `CREATE INDEX transactions_by_time ON transactions (
    farm_id, deleted, recorded_at, field_id, truck_id, destination_id, crop_id, weight_lb, parent_transaction_id,
    moisture_pct, load_number
  )`,
];
