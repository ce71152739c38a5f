import { StyleSheet } from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colours } from '../../theme';

const ChecklistProgress = ({ rows }) => {
  const answered = rows.filter(({ answer }) => answer).length;
  const failed = rows.filter(({ answer }) => answer?.failed).length;
  return (
    <Row>
      <Text kind="label">{`${answered} of ${rows.length} answered`}</Text>
      <ProgressBar label="Checks answered" percent={Math.round((100 * answered) / rows.length)} style={styles.bar} />
      {failed > 0 && <Text kind="label" colour={colours.danger}>{`${failed} failed`}</Text>}
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { flex: 1 } });

export default ChecklistProgress;
