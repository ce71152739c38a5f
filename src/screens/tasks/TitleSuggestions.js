import { fold } from '@field-service/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Chip from '../../components/Chip';
import ChipStrip from '../../components/ChipStrip';
import { useTitles } from './useTasks';

const MAX_SUGGESTIONS = 5;

/** Titles used before that match what has been typed. `onChoose` gets the latest task with that title. */
const TitleSuggestions = ({ control, onChoose }) => {
  const title = useWatch({ control, name: 'title' });
  const [chosen, setChosen] = useState(null);
  const choose = (task) => {
    setChosen(task.title);
    onChoose(task);
  };
  const typed = fold(title.trim());
  const matches = useTitles().filter(({ text }) => text.includes(typed));
  if (!matches.length || title === chosen) return null;
  return (
    <ChipStrip bleed>
      {matches.slice(0, MAX_SUGGESTIONS).map(({ latest: task }) => (
        <Chip
          key={task.id}
          title={task.title}
          label={`Use ${task.title}`}
          icon="time-outline"
          role="button"

          onPress={() => choose(task)}
        />
      ))}
    </ChipStrip>
  );
};

export default TitleSuggestions;
