import Chooser from '../../components/Chooser';
import { useLocal } from '../../hooks/useLocal';
import { byName } from '../../utils/format';

const optionsOf = (records) =>
  records
    .all('locations')
    .filter((site) => !site.deleted)
    .sort(byName)
    .map((site) => ({ value: site.id, title: site.name, detail: site.code ?? site.address, site }));

/** Chooses a site that is not in `except`. The option titled `noneTitle`, if given, comes first and chooses null. */
const SiteChooser = ({ title, noneTitle, except = [], onChoose, onClose }) => {
  const sites = useLocal(['route-sites'], ['locations'], optionsOf).filter(({ value }) => !except.includes(value));
  return (
    <Chooser
      title={title}
      options={noneTitle ? [{ value: null, title: noneTitle }, ...sites] : sites}
      onChoose={(id) => onChoose(sites.find(({ value }) => value === id)?.site ?? null)}
      onClose={onClose}
    />
  );
};

export default SiteChooser;
