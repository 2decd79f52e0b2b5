import { bisector } from 'd3-array';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStore } from './jsonStore';

/**
 * Entities under one key each, mirrored in memory. A write reaches storage first, so when a batch throws
 * part-way, memory holds exactly the rows that were stored.
 */
export interface Table<Row> {
  /** All readable rows, sorted. The array is replaced on each change. */
  store: StoreApi<readonly Row[]>;
  getRow: (id: string | null) => Row | undefined;
  /** True for an unreadable row too. */
  hasStoredRow: (id: string) => boolean;
  /** Validates all rows before it writes the first. */
  putRows: (rows: readonly Row[]) => void;
  deleteRows: (ids: readonly string[]) => void;
  /** Empties the mirror after the backing store was deleted. */
  resetState: () => void;
}

interface TableOptions<Row> {
  keyPrefix: string;
  schema: ZodType<Row>;
  /** Must depend only on fields that never change. */
  compareRows: (first: Row, second: Row) => number;
}

export function openTable<Row extends { id: string }>(
  jsonStore: JsonStore,
  { keyPrefix, schema, compareRows }: TableOptions<Row>,
): Table<Row> {
  const parseRow = (json: unknown) => schema.parse(json);
  const initialRows = jsonStore.initialKeys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => jsonStore.readValue(key, parseRow))
    .filter((row) => row !== undefined)
    .sort(compareRows);
  const rowsById = new Map(initialRows.map((row) => [row.id, row]));
  const store = createStore<readonly Row[]>(() => initialRows);

  const rowBisector = bisector(compareRows);

  function insertOrReplaceRow(sortedRows: Row[], row: Row) {
    const previousRow = rowsById.get(row.id);
    if (previousRow)
      sortedRows[sortedRows.indexOf(previousRow, rowBisector.left(sortedRows, previousRow))] = row;
    else sortedRows.splice(rowBisector.right(sortedRows, row), 0, row);
    rowsById.set(row.id, row);
  }

  return {
    store,
    getRow: (id) => (id === null ? undefined : rowsById.get(id)),
    hasStoredRow: (id) => rowsById.has(id) || jsonStore.hasKey(keyPrefix + id),

    putRows(rows) {
      const sortedRows = store.getState().slice();
      try {
        for (const row of rows.map(parseRow)) {
          jsonStore.writeValue(keyPrefix + row.id, row);
          insertOrReplaceRow(sortedRows, row);
        }
      } finally {
        store.setState(sortedRows, true);
      }
    },

    deleteRows(ids) {
      try {
        for (const id of ids) {
          jsonStore.deleteValue(keyPrefix + id);
          rowsById.delete(id);
        }
      } finally {
        store.setState((rows) => rows.filter((row) => rowsById.has(row.id)), true);
      }
    },

    resetState() {
      rowsById.clear();
      store.setState([], true);
    },
  };
}
