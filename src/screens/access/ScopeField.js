import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipField from '../../components/ChipField';
import Chooser from '../../components/Chooser';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useChoices } from '../../hooks/useLocal';
import { space } from '../../theme';

const CHOICES = [
  { value: 'all', title: 'All sites' },
  { value: 'regions', title: 'Some regions' },
  { value: 'tasks', title: 'Task sites only' },
];

const SUMMARIES = {
  regions: 'They also see any other site while they have an open task there.',
  tasks: 'They see a site only while they have an open task there.',
};

/** Which sites someone sees. Its value is their `regionIds`. */
const ScopeField = ({ value, onChange, error }) => {
  const regions = useChoices('regions');
  const [isAdding, setAdding] = useState(false);
  const chosen = regions.filter(({ id }) => value?.includes(id));
  const others = regions.filter(({ id }) => !value?.includes(id));
  const choose = (list) => onChange(list.map(({ id }) => id).sort());
  const limit = chosen.length ? 'regions' : 'tasks';
  return (
    <ChipField
      label="Which sites they see"
      choices={CHOICES.filter((choice) => regions.length || choice.value !== 'regions')}
      value={value ? limit : 'all'}
      error={error}
      onChange={(wanted) =>
        wanted === 'regions' ? setAdding(others.length > 0) : onChange(wanted === 'all' ? null : [])
      }
    >
      {chosen.length > 0 && (
        <Row wrap style={styles.regions}>
          {chosen.map((region) => (
            <Chip
              key={region.id}
              role="button"
              selected
              icon="close"
              title={region.name}
              label={`Take away ${region.name}`}
              onPress={() => choose(chosen.filter((other) => other !== region))}
            />
          ))}
          {others.length > 0 && <Chip role="button" icon="add" title="Add a region" onPress={() => setAdding(true)} />}
        </Row>
      )}
      {value && <Text kind="secondary">{SUMMARIES[limit]}</Text>}
      {isAdding && (
        <Chooser
          title="Show them the sites of"
          options={others.map((region) => ({ value: region.id, title: region.name }))}
          onChoose={(id) => choose([...chosen, { id }])}
          onClose={() => setAdding(false)}
        />
      )}
    </ChipField>
  );
};

const styles = StyleSheet.create({ regions: { gap: space.tight } });

export default ScopeField;
