import { registerRootComponent } from 'expo';
import App from './App';
import { listenToFences } from './src/services/alerts/proximity';

listenToFences();
registerRootComponent(App);
