import { fold } from '@field-service/rules';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { space } from '../../theme';
import { latestByTitle } from '../../utils/task-list';
import { useTasks } from './useTasks';

const MAX_SUGGESTIONS = 5;

/** Titles used before that match what has been typed. `onChoose` gets the latest task with that title. */
const TitleSuggestions = ({ control, onChoose }) => {
  const title = useWatch({ control, name: 'title' });
  const tasks = useTasks();
  const used = useMemo(() => latestByTitle(tasks).map((task) => ({ task, text: fold(task.title) })), [tasks]);
  const typed = fold(title.trim());
  const matches = used.filter(({ task, text }) => task.title !== title && text.includes(typed));
  if (!matches.length) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
      {matches.slice(0, MAX_SUGGESTIONS).map(({ task }) => (
        <Chip
          key={task.id}
          title={task.title}
          label={`Use ${task.title}`}
          icon="time-outline"
          role="button"
          aria-checked={undefined}
          onPress={() => onChoose(task)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ chips: { gap: space.tight } });

export default TitleSuggestions;
