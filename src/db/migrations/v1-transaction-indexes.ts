export const CREATE_TRANSACTION_INDEXES = [
  // Covers every filter and total, so that neither reads table rows, which the weight curve makes large.
  // A rare filter scans a whole season of this index, so it omits id, which only orders equal times.
  `CREATE INDEX transactions_by_time ON transactions (
    farm_id, deleted, recorded_at, field_id, truck_id, destination_id, crop_id, weight_lb, parent_transaction_id,
    moisture_pct
  )`,
  // A field is harvested within a few days, so in transactions_by_time its loads can be a whole season away.
  `CREATE INDEX transactions_by_field_and_time ON transactions (
    farm_id, deleted, field_id, recorded_at, truck_id, destination_id, crop_id, weight_lb, parent_transaction_id
  )`,
  'CREATE INDEX transactions_by_load_number ON transactions (farm_id, cart_id, load_number)',
  `CREATE INDEX transactions_by_parent ON transactions (farm_id, parent_transaction_id)
    WHERE parent_transaction_id IS NOT NULL`,
  'CREATE INDEX transactions_with_parts ON transactions (farm_id, id) WHERE parts_weight_lb IS NOT NULL',
];
