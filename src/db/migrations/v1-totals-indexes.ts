export const CREATE_TOTALS_INDEXES = ['CREATE INDEX transfers_by_time ON transfers (farm_id, at)'];
