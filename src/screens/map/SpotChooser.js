import { counted } from '@field-service/rules';
import Chooser from '../../components/Chooser';
import { useReady } from '../../hooks/useLocal';
import { detailOf } from '../../utils/sites/site-search';

/** Chooses among sites that no zoom could part. */
const SpotChooser = ({ sites, onChoose, onClose }) => {
  const ready = useReady();
  return (
    <Chooser
      title={`${counted(sites.length, 'site')} here`}
      options={sites.map(({ id, name, location, tasks }) => ({
        value: id,
        title: name,
        detail: [detailOf(location), ready && counted(tasks.length, 'open task')].filter(Boolean).join(' · '),
      }))}
      onChoose={(id) => onChoose(sites.find((site) => site.id === id))}
      onClose={onClose}
    />
  );
};

export default SpotChooser;
