import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { displacedDevices, farmStates, licenseGrants, memberships, sessions, users } from './account-schema';
import { buildRowJson } from './columns';

function aggregateFarmRows<Schema extends typeof memberships | typeof licenseGrants>(table: Schema) {
  return sql<Schema['$inferSelect'][]>`(
    select coalesce(json_agg(${buildRowJson(table)}), '[]') from ${table} where ${table.farmId} = ${sessions.farmId}
  )`;
}

/** A prepared statement, because planning this join takes longer than running it. */
export function prepareSessionContextQuery(db: NodePgDatabase) {
  return db
    .select({
      session: sessions,
      user: users,
      farmState: farmStates,
      memberships: aggregateFarmRows(memberships),
      licenseGrants: aggregateFarmRows(licenseGrants),
      displacedAt: displacedDevices.displacedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.uid, sessions.uid))
    .innerJoin(farmStates, eq(farmStates.farmId, sessions.farmId))
    .leftJoin(
      displacedDevices,
      and(eq(displacedDevices.farmId, sessions.farmId), eq(displacedDevices.deviceId, sessions.deviceId)),
    )
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session_context');
}
