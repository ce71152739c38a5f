import SearchDialog from '../../components/SearchDialog';
import { useSiteIndex } from '../../hooks/useLocal';
import { detailOf, NO_FILTERS, predicateOf } from '../../utils/sites/site-search';

const NO_SLOT = { site: null };

/**
 * Chooses a location whose id is not in `except`, with the map's search. The option titled `noneTitle`, if given, comes
 * first and chooses null.
 */
const SiteChooser = ({ title, value, noneTitle, except = [], onChoose, onClose }) => {
  const sites = useSiteIndex();
  const find = (search) => {
    const { passed } = sites.passing(predicateOf({ ...NO_FILTERS, search }));
    const left = new Set(except);
    const slots = sites.byName().filter(({ number, site }) => passed[number] && !left.has(site.id));
    return noneTitle && !search ? [NO_SLOT].concat(slots) : slots;
  };
  const optionOf = ({ site }) =>
    site ? { value: site.id, title: site.name, detail: detailOf(site.location) } : { value: null, title: noneTitle };
  return (
    <SearchDialog
      {...{ title, value, find, optionOf, onClose }}
      onChoose={({ site }) => onChoose(site?.location ?? null)}
    />
  );
};

/** The same as a `Select`'s Picker, which chooses the site's id. */
export const SitePicker = ({ onChoose, ...props }) => <SiteChooser {...props} onChoose={({ id }) => onChoose(id)} />;

export default SiteChooser;
