import { shareSiteRecord } from '../../services/api/evidence';
import PeriodExportDialog from '../shared/PeriodExportDialog';

const SiteRecordDialog = ({ site, onClose }) => (
  <PeriodExportDialog
    title="Site record"
    about={`One PDF of the tasks, visits and defects at ${site.name}, with their answers and photos.`}
    action="Export PDF"
    share={(range) => shareSiteRecord(site, range)}
    onClose={onClose}
  />
);

export default SiteRecordDialog;
