import RouteScreen from '../../screens/routes/RouteScreen';
import VisitLogScreen from '../../screens/visits/VisitLogScreen';
import { keepBasket } from '../../services/basket';

// Other tabs add stops before this one is first opened, so the basket is kept from launch.
keepBasket();

export default {
  tabs: { Route: { component: RouteScreen, icon: 'navigate' } },
  screens: { VisitLog: VisitLogScreen },
};
