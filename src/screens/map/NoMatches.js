import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { changeFilters } from '../../stores/site-filters.store';
import { NO_FILTERS } from '../../utils/sites/site-search';
import { useAwaitsWork } from './useSites';

const NO_MATCHES = { icon: 'search', title: 'No sites match', hint: 'Try fewer words or filters.' };
const AWAITING_WORK = {
  icon: 'sync-outline',
  title: 'Tasks are still loading',
  hint: 'The sites that match these filters will show when the download ends.',
};

/** Why no site is shown, as an `icon`, a `title` and a `hint`. */
export const useWhyNoMatches = () => (useAwaitsWork() ? AWAITING_WORK : NO_MATCHES);

const NoMatches = () => (
  <EmptyState {...useWhyNoMatches()}>
    <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
  </EmptyState>
);

export default NoMatches;
