import RouteScreen from '../../screens/routes/RouteScreen';
import VisitLogScreen from '../../screens/visits/VisitLogScreen';

export default {
  tabs: { Route: { component: RouteScreen, icon: 'navigate' } },
  screens: { VisitLog: VisitLogScreen },
};
