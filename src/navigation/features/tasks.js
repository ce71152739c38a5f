import TaskDetailScreen from '../../screens/tasks/TaskDetailScreen';
import TaskFormScreen from '../../screens/tasks/TaskFormScreen';
import TaskListScreen from '../../screens/tasks/TaskListScreen';

export default {
  tabs: { Tasks: { component: TaskListScreen, icon: 'checkbox' } },
  screens: { TaskDetail: TaskDetailScreen, TaskForm: TaskFormScreen },
};
