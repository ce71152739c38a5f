import ReportRecordsScreen from './ReportRecordsScreen';

export default {
  ReportRecords: {
    component: ReportRecordsScreen,
    path: 'reports/:figure/:from/:to/:region/:user/:site',
    tab: 'Reports',
    panel: true,
  },
};
