import { MAX_BATCH_BYTE_COUNT, type Rejection } from '@cartload/domain/api/sync';
import { timestampSchema } from '@cartload/domain/entities/common';
import { ENTITY_SCHEMAS, type EntityName } from '@cartload/domain/entities/registry';
import { z } from 'zod';

import { getJsonByteCount, type AnyRecord } from './records';

const candidateIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return `${path.join('.') || 'record'}: ${message}`;
}

/** PostgreSQL refuses half of a surrogate pair, which a text input leaves when it truncates an emoji. */
function repairText(record: Record<string, unknown>): void {
  for (const property in record) {
    const value = record[property];
    if (typeof value === 'string') record[property] = value.toWellFormed();
  }
}

/** ISO 8601 has a year 0, but PostgreSQL does not. */
function isInYearZero(value: unknown): boolean {
  return typeof value === 'string' && value.startsWith('0000-') && timestampSchema.safeParse(value).success;
}

/** Returns the rule that record breaks although it matches its schema, or null. */
function findViolation(record: AnyRecord, entityName: EntityName, farmId: string): string | null {
  if (record.farmId !== farmId) return `farmId: must be ${farmId}`;
  if (entityName === 'farms' && record.id !== farmId) return `id: must be ${farmId}`;
  if (Object.values(record).some(isInYearZero)) return 'Timestamps must be in the year 0001 or later';
  // Only a boundary can be this long, and no page of a pull could hold it.
  if (entityName === 'fields' && getJsonByteCount(record) > MAX_BATCH_BYTE_COUNT / 2) {
    return `boundaryGeoJson: the record must not exceed ${MAX_BATCH_BYTE_COUNT / 2} bytes of JSON`;
  }
  return null;
}

/** Separates the records that can be stored in farmId from the rest. Of records with one id, the latest is kept. */
export function validateRecords(
  entityName: EntityName,
  candidates: unknown[],
  farmId: string,
): { records: AnyRecord[]; rejections: Rejection[] } {
  const recordsById = new Map<string, AnyRecord>();
  const rejections: Rejection[] = [];
  for (const candidate of candidates) {
    const { data: record, error } = ENTITY_SCHEMAS[entityName].safeParse(candidate);
    const message = error ? formatIssue(error.issues[0]!) : findViolation(record, entityName, farmId);
    if (message !== null) {
      rejections.push({ entityName, id: candidateIdSchema.parse(candidate).id, reason: 'invalid', message });
    } else if (record && record.updatedAt > (recordsById.get(record.id)?.updatedAt ?? '')) {
      repairText(record);
      recordsById.set(record.id, record);
    }
  }
  return { records: [...recordsById.values()], rejections };
}
