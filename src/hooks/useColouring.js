import { useMemo } from 'react';
import { useSiteFilters } from '../stores/site-filters.store';
import { AWAITING_TASKS, BY_TASK_STATUS, byCompliance } from '../utils/map/colourings';
import { useReady } from './useLocal';
import { useProgrammes, useSiteStates } from './useProgrammes';

/** The colouring chosen for the Map tab, once the device has the records that it needs. */
export const useColouring = () => {
  const hasProgrammes = useProgrammes().length > 0;
  const isChosen = useSiteFilters(({ colourBy }) => colourBy === 'compliance');
  const programmeId = useSiteFilters(({ filters }) => filters.programmeId);
  const states = useSiteStates(programmeId, hasProgrammes && isChosen);
  const chosen = useMemo(() => (states ? byCompliance(states) : BY_TASK_STATUS), [states]);
  return useReady() ? chosen : AWAITING_TASKS;
};
