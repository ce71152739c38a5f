import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import DateTimeInput from '../../components/DateTimeInput';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNow, useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { quickDueChoices } from '../../utils/due';

const DueField = ({ value, onChange, error }) => {
  const zone = useZone();
  const now = useNow();
  return (
    <View style={styles.field}>
      <Text kind="secondary">Due ({zone.replace(/_/g, ' ')} time)</Text>
      <DateTimeInput label="Due date and time" value={value} zone={zone} onChange={onChange} />
      <Row wrap style={styles.field}>
        {[...quickDueChoices(now, zone), { title: 'No date', dueAt: null }].map(({ title, dueAt }) => (
          <Chip key={title} title={title} selected={value === dueAt} onPress={() => onChange(dueAt)} />
        ))}
      </Row>
      <Notice>{error}</Notice>
      <Notice colour={colours.warning}>{value && value < now && 'That time has passed.'}</Notice>
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space.tight } });

export default DueField;
