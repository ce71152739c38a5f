import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useRecord } from '../../hooks/useLocal';
import { useMyDay } from '../../hooks/useMyDay';
import { colours, space, surfaces } from '../../theme';

/** Stays for as long as this person has an urgent task that they have neither opened nor started. */
const UrgentBanner = ({ navigation }) => {
  const [task, ...others] = useMyDay().filter(
    ({ urgent, openedAt, status }) => urgent && !openedAt && status === 'pending',
  );
  const site = useRecord('locations', task?.locationId);
  if (!task) return null;
  const words = `Urgent: ${task.title}${site ? ` at ${site.name}` : ''}${others.length ? `, and ${others.length} more` : ''}`;
  return (
    <Touch
      label={words}
      aria-live="assertive"
      style={styles.banner}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    >
      <Icon name="flash" colour={colours.onCream} />
      <Text kind="label" colour={colours.onCream} numberOfLines={2} style={styles.words}>
        {words}
      </Text>
      <Icon name="chevron-forward" size={16} colour={colours.onCream} />
    </Touch>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...surfaces.row,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    backgroundColor: colours.danger,
  },
  words: { flex: 1 },
});

export default UrgentBanner;
