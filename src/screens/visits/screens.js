import VisitLogScreen from './VisitLogScreen';

export default {
  VisitLog: {
    component: VisitLogScreen,
    path: 'sites/:locationId/visit',
    panel: true,
    options: { animation: 'slide_from_bottom' },
  },
};
