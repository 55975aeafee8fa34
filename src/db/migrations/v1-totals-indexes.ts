export const CREATE_TOTALS_INDEXES = [
  // Each covers one list's totals in their GROUP BY order, so that they neither read the table nor sort every load.
  ...['field', 'truck', 'destination'].map(
    (itemName) => `CREATE INDEX transactions_by_${itemName}_id ON transactions (
      farm_id, deleted, ${itemName}_id, crop_id, moisture_pct, recorded_at, weight_lb
    )`,
  ),
  'CREATE INDEX transfers_by_time ON transfers (farm_id, deleted, at, id)',
];
