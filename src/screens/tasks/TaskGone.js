import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useReady } from '../../hooks/useLocal';
import FirstSync from './FirstSync';

/** Stands where a task would, while it loads or once it has left this person's sight. */
const TaskGone = () => (
  <Page title="Task" onBack={useNavigation().goBack}>
    {useReady() ? (
      <EmptyState
        icon="help-outline"
        title="This task is no longer here"
        hint="It was removed or given to someone else. Go back to see your tasks."
      />
    ) : (
      <FirstSync />
    )}
  </Page>
);

export default TaskGone;
