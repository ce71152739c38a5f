import { OUTCOME_LABELS, visitWarning } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../theme';
import { distanceUnit } from '../utils/format';
import Badge from './Badge';
import Row from './Row';
import Text from './Text';

const OUTCOME_COLOURS = { done: colours.completed, issue: colours.danger, no_access: colours.warning };

const Warning = ({ title }) => title && <Badge title={title} colour={colours.warning} />;

/** A visit in a card's list, under a hairline unless it `isFirst`. Children follow its `detail`. */
const VisitRow = ({ visit, title, detail, isFirst, children }) => (
  <View style={[styles.visit, !isFirst && styles.later]}>
    <Row>
      <Text kind="strong" style={styles.title}>
        {title}
      </Text>
      <Badge title={OUTCOME_LABELS[visit.outcome]} colour={OUTCOME_COLOURS[visit.outcome]} />
    </Row>
    {visit.note ? <Text selectable>{visit.note}</Text> : null}
    <Row wrap>
      <Text kind="caption">{detail}</Text>
      <Warning title={visitWarning(visit, distanceUnit())} />
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  visit: { gap: space.tight },
  later: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.edge },
  title: { flex: 1 },
});

export default VisitRow;
