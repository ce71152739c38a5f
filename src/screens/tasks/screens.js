import TaskDetailScreen from './TaskDetailScreen';
import TaskFormScreen from './TaskFormScreen';
import WorkloadScreen from './WorkloadScreen';

export default {
  TaskDetail: { component: TaskDetailScreen, path: 'tasks/:id', tab: 'Tasks', panel: true },
  TaskForm: { component: TaskFormScreen, path: 'task-form/:id?', needs: 'task.edit', tab: 'Tasks', panel: true },
  Workload: {
    component: WorkloadScreen,
    path: 'workload',
    needs: 'task.edit',
    menu: { title: 'Workload', icon: 'people-outline', order: 20 },
  },
};
