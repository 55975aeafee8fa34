import type { RowFilter, Table } from '../../server/src/store/store';

/** Sets key in map, or deletes it when value is undefined. */
export type WriteEntry = <Value>(map: Map<string, Value>, key: string, value: Value | undefined) => void;

/** Creates an empty table, and returns a function that opens it with the writeEntry of a transaction. */
export function createMemoryTable<Row extends object>(...keyProperties: (keyof Row)[]) {
  const rows = new Map<string, Row>();

  function getKey(row: Row): string {
    return keyProperties.map((property) => row[property]).join('/');
  }

  function selectRows(filter: RowFilter<Row>): Row[] {
    const properties = Object.keys(filter) as (keyof Row)[];
    return [...rows.values()].filter((row) => properties.every((property) => row[property] === filter[property]));
  }

  return (writeEntry: WriteEntry): Table<Row> => ({
    listRows: async (filter) => selectRows(filter),
    findRow: async (filter) => selectRows(filter)[0] ?? null,
    upsertRow: async (row) => writeEntry(rows, getKey(row), row),
    async insertRow(row) {
      const isNew = !rows.has(getKey(row));
      if (isNew) writeEntry(rows, getKey(row), row);
      return isNew;
    },
    async updateRows(filter, changes) {
      for (const row of selectRows(filter)) writeEntry(rows, getKey(row), { ...row, ...changes });
    },
    async deleteRows(filter) {
      for (const row of selectRows(filter)) writeEntry(rows, getKey(row), undefined);
    },
  });
}
