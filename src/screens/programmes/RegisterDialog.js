import { shareRegister } from '../../services/api/programmes';
import PeriodExportDialog from '../shared/PeriodExportDialog';

const RegisterDialog = ({ programme, onClose }) => (
  <PeriodExportDialog
    title="Register"
    about="One workbook of every covered site: what was due, when it was done and by whom. Its first sheet lists what was not done, and the weak evidence."
    action="Export Excel"
    share={(period) => shareRegister(programme, period)}
    onClose={onClose}
  />
);

export default RegisterDialog;
