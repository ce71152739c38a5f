import TaskDetailScreen from './TaskDetailScreen';
import TaskFormScreen from './TaskFormScreen';
import WorkloadScreen from './WorkloadScreen';

export default {
  TaskDetail: { component: TaskDetailScreen, path: 'tasks/:id' },
  TaskForm: { component: TaskFormScreen, path: 'task-form/:id?', needs: 'task.edit' },
  Workload: { component: WorkloadScreen, path: 'workload', needs: 'task.edit' },
};
