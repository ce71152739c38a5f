import Chip from '../../components/Chip';
import { useSiteFilters } from '../../stores/site-filters.store';

const GroupByRegion = () => {
  const byRegion = useSiteFilters((state) => state.byRegion);
  const toggle = () => useSiteFilters.setState({ byRegion: !byRegion });
  return <Chip title="Group by region" icon="apps-outline" selected={byRegion} onPress={toggle} />;
};

export default GroupByRegion;
