import ReportsScreen from '../../screens/reports/ReportsScreen';

export default { tabs: { Reports: { component: ReportsScreen, icon: 'bar-chart' } }, screens: {} };
