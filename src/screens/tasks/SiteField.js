import { counted } from '@field-service/rules';
import { useMemo, useState } from 'react';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Select from '../../components/Select';
import { useChoices } from './useTasks';

/** Chooses one site or, with `onChooseMany`, every site of a region. */
const SiteField = ({ onChooseMany, ...props }) => {
  const sites = useChoices('locations');
  const regions = useChoices('regions');
  const [open, setOpen] = useState(false);
  const options = useMemo(
    () =>
      sites.map(({ id, name, code, address }) => ({
        value: id,
        title: name,
        detail: [code, address].filter(Boolean).join(' · '),
      })),
    [sites],
  );
  const idsIn = (regionId) => sites.filter((site) => !regionId || site.regionId === regionId).map(({ id }) => id);
  const regionOptions = () =>
    [...regions, { id: null, name: 'All sites' }].flatMap(({ id, name }) => {
      const { length } = idsIn(id);
      return length ? [{ value: id, title: name, detail: counted(length, 'site') }] : [];
    });
  return (
    <>
      <Select label="Site" options={options} {...props} />
      {onChooseMany && sites.length > 1 && (
        <Button title="Choose a whole region" icon="layers-outline" look="secondary" onPress={() => setOpen(true)} />
      )}
      {open && (
        <Chooser
          title="One task at each site in"
          options={regionOptions()}
          onChoose={(regionId) => onChooseMany(idsIn(regionId))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SiteField;
