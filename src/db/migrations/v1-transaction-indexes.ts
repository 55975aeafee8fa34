export const CREATE_TRANSACTION_INDEXES = [
  'CREATE INDEX transactions_by_time ON transactions (farm_id, deleted, recorded_at, id)',
  'CREATE INDEX transactions_by_load_number ON transactions (farm_id, cart_id, load_number)',
];
