import { useMemo } from 'react';
import { createPersonalStore } from '../stores/personal';

const NONE_ADDED = [];

const useAddedColumns = createPersonalStore({}, { name: 'columns', outlivesSignOut: true, outlivesRole: true });

/**
 * The columns that this person sees in the named table: all but the `optional` ones that they have not added.
 * Returns `{shown, chooser}`, the latter being the props of a ColumnChooser.
 */
export const useColumns = (table, columns) => {
  const addedKeys = useAddedColumns((added) => added[table] ?? NONE_ADDED);
  return useMemo(
    () => ({
      shown: columns.filter(({ key, optional }) => !optional || addedKeys.includes(key)),
      chooser: {
        columns: columns.filter(({ optional }) => optional),
        addedKeys,
        onChange: (keys) => useAddedColumns.setState({ [table]: keys }),
      },
    }),
    [table, columns, addedKeys],
  );
};
