function createSyncedTable(tableName: string, columns: string[]): string[] {
  return [
    `CREATE TABLE ${tableName} (
      farm_id TEXT NOT NULL,
      id TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      sync_state TEXT NOT NULL,
      ${columns.join(', ')},
      PRIMARY KEY (farm_id, id)
    )`,
    `CREATE INDEX ${tableName}_unsynced ON ${tableName} (farm_id, sync_state) WHERE sync_state <> 'synced'`,
  ];
}

const LIST_ITEM_COLUMNS = ['name TEXT NOT NULL', 'archived INTEGER NOT NULL'];

export const CREATE_TABLES = [
  'CREATE TABLE device_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
  ...createSyncedTable('farms', [
    'name TEXT NOT NULL',
    'owner_uid TEXT',
    'created_at TEXT NOT NULL',
    'season_start_month INTEGER NOT NULL',
  ]),
  ...createSyncedTable('crops', [
    ...LIST_ITEM_COLUMNS,
    'test_weight_lb_per_bu REAL NOT NULL',
    'standard_moisture_pct REAL NOT NULL',
  ]),
  ...createSyncedTable('fields', [...LIST_ITEM_COLUMNS, 'acres REAL', 'boundary_geo_json TEXT']),
  ...createSyncedTable('field_seasons', [
    'field_id TEXT NOT NULL',
    'season_year INTEGER NOT NULL',
    'crop_id TEXT',
    'acres REAL',
    'landlord_name TEXT NOT NULL',
    'landlord_share_pct REAL',
    'insurance_unit TEXT NOT NULL',
  ]),
  ...createSyncedTable('trucks', [...LIST_ITEM_COLUMNS, 'capacity_lb REAL']),
  ...createSyncedTable('truck_statuses', ['truck_id TEXT NOT NULL', 'emptied_at TEXT NOT NULL']),
  ...createSyncedTable('destinations', [
    ...LIST_ITEM_COLUMNS,
    'type TEXT NOT NULL',
    'capacity_amount REAL',
    'capacity_unit TEXT NOT NULL',
    'location_description TEXT NOT NULL',
  ]),
  ...createSyncedTable('carts', [
    'name TEXT NOT NULL',
    'scale_device_id TEXT NOT NULL',
    'scale_name TEXT NOT NULL',
    'calibration_factor REAL NOT NULL',
    'unload_mode TEXT NOT NULL',
    'threshold_lb REAL NOT NULL',
    'tare_offset_lb REAL NOT NULL',
    'recording_device_id TEXT',
  ]),
  ...createSyncedTable('calibration_records', [
    'kind TEXT NOT NULL',
    'calibrated_at TEXT NOT NULL',
    'cart_id TEXT',
    'field_id TEXT',
    'crop_id TEXT',
    'cart_weight_lb REAL NOT NULL',
    'reference_weight_lb REAL NOT NULL',
    'calibration_factor REAL NOT NULL',
  ]),
  ...createSyncedTable('transactions', [
    'cart_id TEXT',
    'kind TEXT NOT NULL',
    'weight_lb REAL NOT NULL',
    'recorded_at TEXT NOT NULL',
    'lat REAL',
    'lon REAL',
    'field_id TEXT',
    'truck_id TEXT',
    'destination_id TEXT',
    'crop_id TEXT',
    'moisture_pct REAL',
    'load_number INTEGER',
    'measured_weight_lb REAL',
    'calibration_factor REAL',
    'is_estimated INTEGER NOT NULL',
    'parent_transaction_id TEXT',
    'notes TEXT NOT NULL',
    'weight_curve TEXT',
  ]),
  ...createSyncedTable('transfers', [
    'from_destination_id TEXT',
    'to_destination_id TEXT',
    'amount_lb REAL NOT NULL',
    'crop_id TEXT',
    'at TEXT NOT NULL',
    'note TEXT NOT NULL',
  ]),
];
