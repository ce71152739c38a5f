import { shareSiteRecord } from '../../services/api/evidence';
import PeriodExportDialog from '../shared/PeriodExportDialog';

const SiteRecordDialog = ({ site, onClose }) => (
  <PeriodExportDialog
    title="Site record"
    about={`One PDF of the tasks, answers, photos, visits and defects at ${site.name}.`}
    action="Export PDF"
    share={(range) => shareSiteRecord(site, range)}
    onClose={onClose}
  />
);

export default SiteRecordDialog;
