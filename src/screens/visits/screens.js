import VisitLogScreen from './VisitLogScreen';

export default {
  VisitLog: { component: VisitLogScreen, path: 'sites/:locationId/visit', options: { animation: 'slide_from_bottom' } },
};
