import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { SessionContext } from '../store';
import { displacedDevices, farmStates, licenseGrants, memberships, sessions, users } from './account-schema';
import { buildRowJson, formatIsoTimestamp } from './columns';
import { carts } from './record-schema';

function aggregateFarmRows(table: typeof memberships | typeof licenseGrants) {
  return sql`array(select ${buildRowJson(table)} from ${table} where ${table.farmId} = ${sessions.farmId})`;
}

const contextOfRequestedId = sql<SessionContext | null>`(
  select json_build_object(
    'session', ${buildRowJson(sessions)},
    'user', ${buildRowJson(users)},
    'farmState', ${buildRowJson(farmStates)},
    'memberships', ${aggregateFarmRows(memberships)},
    'licenseGrants', ${aggregateFarmRows(licenseGrants)},
    'displacedAt', (
      select ${sql.raw(formatIsoTimestamp(displacedDevices.displacedAt.name))} from ${displacedDevices}
      where ${displacedDevices.farmId} = ${sessions.farmId} and ${displacedDevices.deviceId} = ${sessions.deviceId}
    ),
    'deviceCartIds', array(
      select ${carts.id} from ${carts}
      where ${carts.farmId} = ${sessions.farmId}
        and ${carts.recordingDeviceId} = ${sessions.deviceId} and not ${carts.deleted}
    )
  )
  from ${sessions}
  join ${users} on ${users.uid} = ${sessions.uid}
  join ${farmStates} on ${farmStates.farmId} = ${sessions.farmId}
  where ${sessions.id} = requested_id
)`;

/**
 * Returns a function that finds the context of each of sessionIds, in the same order.
 * The statement is prepared, because planning it takes longer than running it.
 */
export function prepareSessionContextQuery(db: NodePgDatabase) {
  const query = db
    // Drizzle omits the table names of columns that are directly in a selection, so the expression is nested.
    .select({ context: sql<SessionContext | null>`${contextOfRequestedId}` })
    .from(sql`json_array_elements_text(${sql.placeholder('json')}) with ordinality as ids(requested_id, id_index)`)
    .orderBy(sql`id_index`)
    .prepare('find_session_contexts');

  return async (sessionIds: readonly string[]) => {
    const rows = await query.execute({ json: JSON.stringify(sessionIds) });
    return rows.map((row) => row.context);
  };
}
