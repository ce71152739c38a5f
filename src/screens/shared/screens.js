import RemovedTasksScreen from '../history/RemovedTasksScreen';
import InboxScreen from '../inbox/InboxScreen';
import NeedsAttentionScreen from './NeedsAttentionScreen';

export default {
  Inbox: { component: InboxScreen, path: 'inbox', panel: true },
  NeedsAttention: { component: NeedsAttentionScreen, path: 'needs-attention', panel: true },
  RemovedTasks: {
    component: RemovedTasksScreen,
    path: 'removed-tasks',
    needs: 'task.edit',
    menu: { title: 'Removed tasks', icon: 'trash-outline', order: 90 },
  },
};
