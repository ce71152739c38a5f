import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCan, useChoices, useLocal, useReady } from '../../hooks/useLocal';
import { createPersonalStore } from '../../stores/personal';
import { useRecords } from '../../stores/records.store';
import { colours, sizes, space } from '../../theme';

// The empty map has the first step's buttons.
const STEPS = [
  { title: 'Add your sites', next: 'Then your crew, and a first task' },
  { title: 'Invite your crew', button: 'Invite', screen: 'Team' },
  { title: 'Create a first task', button: 'Create', screen: 'TaskForm' },
];

const useSetUp = createPersonalStore({ isOver: false }, { name: 'set-up' });
const endSetUp = () => useSetUp.setState({ isOver: true });

const Step = ({ navigation }) => {
  const place = [
    useRecords(({ records }) => records.liveLocations > 0),
    useChoices('members').length > 1,
    useLocal(['has-tasks'], ['tasks'], (records) => records.all('tasks').length > 0),
  ].indexOf(false);
  const step = STEPS[place];
  useEffect(() => {
    if (!step) endSetUp();
  }, [step]);
  if (!step) return null;
  return (
    <Row style={styles.bar}>
      <View style={styles.words}>
        <Text kind="label">{step.title}</Text>
        <Text kind="caption">{[`Step ${place + 1} of ${STEPS.length}`, step.next].filter(Boolean).join(' · ')}</Text>
      </View>
      {step.screen && (
        <>
          <Button
            title={step.button}
            label={step.title}
            style={styles.button}
            onPress={() => navigation.navigate(step.screen, {})}
          />
          <Button title="Hide these steps" icon="close" iconOnly look="link" onPress={endSetUp} />
        </>
      )}
    </Row>
  );
};

/** Offers an admin the next of sites, crew and a first task, until all are done or the admin hides it. */
const NextStep = (props) => {
  const [isReady, isAdmin, isOver] = [useReady(), useCan('team.manage'), useSetUp((state) => state.isOver)];
  return isReady && isAdmin && !isOver ? <Step {...props} /> : null;
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.target + 2 * space.tight,
    paddingLeft: space.gutter,
    padding: space.tight,
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
  button: { minHeight: sizes.target },
});

export default NextStep;
