import TaskDetailScreen from '../../screens/tasks/TaskDetailScreen';
import TaskFormScreen from '../../screens/tasks/TaskFormScreen';
import TasksTab from '../../screens/tasks/TasksTab';
import WorkloadScreen from '../../screens/tasks/WorkloadScreen';

export default {
  tabs: { Tasks: { component: TasksTab, icon: 'checkbox' } },
  screens: { TaskDetail: TaskDetailScreen, TaskForm: TaskFormScreen, Workload: WorkloadScreen },
};
