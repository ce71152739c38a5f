import { useLocal } from '../../hooks/useLocal';
import { byName } from '../../utils/format';

export const useRegions = () =>
  useLocal(['regionsByName'], ['regions'], (records) =>
    records
      .all('regions')
      .filter((region) => !region.deleted)
      .sort(byName),
  );
