import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, space, surfaces } from '../../theme';

const GLOVED_TARGET = 56;

export const VERDICTS = [
  { value: 'pass', title: 'Pass', icon: 'checkmark', colour: colours.completed },
  { value: 'fail', title: 'Fail', icon: 'close', colour: colours.danger },
  { value: 'na', title: 'N/A', colour: colours.pending },
];

/** A check's `choices`, each `{value, title, icon?, colour?}`, large enough for a gloved thumb. */
const AnswerButtons = ({ label, choices, chosen, onChoose }) => (
  <Row wrap role="radiogroup" aria-label={label} style={styles.choices}>
    {choices.map(({ value, title, icon, colour = colours.cream }) => {
      const isChosen = value === chosen;
      const ink = isChosen ? colours.onCream : colours.cream;
      return (
        <Touch
          key={value}
          role="radio"
          label={`${title}: ${label}`}
          aria-checked={isChosen}
          style={[styles.choice, isChosen && { backgroundColor: colour, borderColor: colour }]}
          onPress={() => isChosen || onChoose(value)}
        >
          {icon && <Icon name={icon} colour={ink} />}
          <Text kind="strong" colour={ink} centred style={styles.title}>
            {title}
          </Text>
        </Touch>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  choices: { gap: space.tight, alignItems: 'stretch' },
  choice: {
    ...surfaces.row,
    ...surfaces.input,
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: GLOVED_TARGET,
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.gap,
    borderRadius: radii.tile,
  },
  title: { flexShrink: 1 },
});

export default AnswerButtons;
