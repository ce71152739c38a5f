import { useMemo } from 'react';
import { useSiteFilters } from '../stores/site-filters.store';
import { BY_TASK_STATUS, byCompliance } from '../utils/map/colourings';
import { useProgrammes, useSiteStates } from './useProgrammes';

/** The colouring chosen for the Map tab. */
export const useColouring = () => {
  const hasProgrammes = useProgrammes().length > 0;
  const isChosen = useSiteFilters(({ colourBy }) => colourBy === 'compliance');
  const programmeId = useSiteFilters(({ filters }) => filters.programmeId);
  const states = useSiteStates(programmeId, hasProgrammes && isChosen);
  return useMemo(() => (states ? byCompliance(states) : BY_TASK_STATUS), [states]);
};
