export const CREATE_TOTALS_INDEXES = [
  // Covers totals and balances in their GROUP BY order, so neither reads the table nor sorts every load.
  `CREATE INDEX transactions_by_selection ON transactions (
    farm_id, deleted, destination_id, crop_id, field_id, truck_id, moisture_pct, recorded_at, weight_lb
  )`,
  'CREATE INDEX transfers_by_time ON transfers (farm_id, deleted, at, id)',
];
