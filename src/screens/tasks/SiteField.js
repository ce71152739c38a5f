import { counted } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Chooser from '../../components/Chooser';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import { useChoices, useRecord, useSiteIndex } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import { SitePicker } from '../shared/SiteChooser';

const RegionPicker = ({ onChoose, onClose }) => {
  const sites = useSiteIndex()
    .byName()
    .map(({ site }) => site);
  const regions = useChoices('regions');
  const idsIn = new Map([...regions.map(({ id }) => [id, []]), [null, sites.map(({ id }) => id)]]);
  sites.forEach(({ id, regionId }) => idsIn.get(regionId)?.push(id));
  const options = [...regions, { id: null, name: 'All sites' }]
    .filter(({ id }) => idsIn.get(id).length)
    .map(({ id, name }) => ({ value: id, title: name, detail: counted(idsIn.get(id).length, 'site') }));
  return (
    <Chooser
      title="One task at each site in"
      options={options}
      onChoose={(regionId) => onChoose(idsIn.get(regionId))}
      onClose={onClose}
    />
  );
};

/** Chooses one site or, with `onChooseMany`, every site of a region. */
const SiteField = ({ onChooseMany, ...props }) => {
  const site = useRecord('locations', props.value);
  const [open, setOpen] = useState(false);
  const hasSites = useRecords(({ records }) => records.liveLocations > 0);
  if (!hasSites && !site)
    return <Notice colour={colours.warning}>A task needs a site. Add one on the Map tab first.</Notice>;
  return (
    <>
      <Select
        label="Site"
        options={site ? [{ value: site.id, title: site.name }] : []}
        Picker={SitePicker}
        {...props}
      />
      {onChooseMany && !site && (
        <Button title="Choose a whole region" icon="layers-outline" look="secondary" onPress={() => setOpen(true)} />
      )}
      {open && <RegionPicker onChoose={onChooseMany} onClose={() => setOpen(false)} />}
    </>
  );
};

export default SiteField;
