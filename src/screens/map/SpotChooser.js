import { counted } from '@field-service/rules';
import Chooser from '../../components/Chooser';
import { detailOf } from '../../utils/sites/site-search';

/** Chooses among sites that no zoom could part. */
const SpotChooser = ({ sites, onChoose, onClose }) => (
  <Chooser
    title={`${counted(sites.length, 'site')} here`}
    options={sites.map(({ id, name, location, tasks }) => ({
      value: id,
      title: name,
      detail: [detailOf(location), counted(tasks.length, 'open task')].filter(Boolean).join(' · '),
    }))}
    onChoose={(id) => onChoose(sites.find((site) => site.id === id))}
    onClose={onClose}
  />
);

export default SpotChooser;
