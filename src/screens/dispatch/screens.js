import DispatchScreen from './DispatchScreen';

export default {
  Dispatch: { component: DispatchScreen, path: 'dispatch/:locationId', needs: 'task.edit', panel: true },
};
