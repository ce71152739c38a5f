import { RECORDS_PATH } from './records-address';
import ReportRecordsScreen from './ReportRecordsScreen';

export default {
  ReportRecords: { component: ReportRecordsScreen, path: RECORDS_PATH, tab: 'Reports', panel: true },
};
