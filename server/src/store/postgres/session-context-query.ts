import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { displacedDevices, farmStates, licenseGrants, memberships, sessions, users } from './account-schema';
import { buildRowJson } from './columns';
import { carts } from './record-schema';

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
      deviceCartIds: sql<string[]>`array(
        select ${carts.id} from ${carts}
        where ${carts.farmId} = ${sessions.farmId}
          and ${carts.recordingDeviceId} = ${sessions.deviceId} and not ${carts.deleted}
      )`,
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
