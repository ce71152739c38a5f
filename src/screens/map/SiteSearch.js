import SearchBox from '../../components/SearchBox';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';

const SiteSearch = ({ style }) => (
  <SearchBox
    label="Search sites"
    value={useSiteFilters(({ filters }) => filters.search)}
    onChange={(search) => changeFilters({ search })}
    style={style}
  />
);

export default SiteSearch;
