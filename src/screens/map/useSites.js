import { useMemo } from 'react';
import { useLocal, useNow } from '../../hooks/useLocal';
import { byName } from '../../utils/format';
import { filterSites, openWorkBySite, siteOf } from '../../utils/site-search';

const useLiveByName = (kind) =>
  useLocal(['map', kind], [kind], (records) =>
    records
      .all(kind)
      .filter((record) => !record.deleted)
      .sort(byName),
  );

/** Every site with its status, by name, and those that match the filters. */
export const useSites = (filters) => {
  const now = useNow();
  const locations = useLiveByName('locations');
  const regions = useLiveByName('regions');
  const work = useLocal(['map', 'open-work'], ['tasks'], (records) => openWorkBySite(records.all('tasks')));
  const all = useMemo(() => locations.map((one) => siteOf(one, work.get(one.id), now)), [locations, work, now]);
  const matches = useMemo(() => filterSites(all, filters), [all, filters]);
  return { locations, regions, matches };
};
