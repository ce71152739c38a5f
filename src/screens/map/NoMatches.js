import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { changeFilters } from '../../stores/site-filters.store';
import { NO_FILTERS } from '../../utils/sites/site-search';

const NoMatches = () => (
  <EmptyState icon="search" title="No sites match" hint="Try fewer words or filters.">
    <Button title="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
  </EmptyState>
);

export default NoMatches;
