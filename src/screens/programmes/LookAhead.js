import { counted } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocal, useZone } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useMyDay';
import { colours, space } from '../../theme';
import { lookAhead } from '../../utils/programmes/look-ahead';
import { describeFit } from '../../utils/programmes/words';
import { useLimitedCountsNote } from '../access/limited-counts';
import WeeksChart from './WeeksChart';

const KINDS = ['programmes', 'programmeSites', 'templates', 'tasks', 'members', 'absences'];

const Key = ({ colour, children }) => (
  <Row style={styles.key}>
    <View style={[styles.swatch, { backgroundColor: colour }]} />
    <Text kind="caption">{children}</Text>
  </Row>
);

const LookAhead = () => {
  const [today, zone] = [useToday(), useZone()];
  const { weeks, crewSize } = useLocal(['lookAhead', today, zone], KINDS, (records) => lookAhead(records, today, zone));
  const note = useLimitedCountsNote();
  const fit = describeFit(weeks);
  return (
    <Card title="The next twelve weeks">
      <Text colour={colours[fit.colour]}>{fit.text}</Text>
      {note && <Text kind="secondary">{note}</Text>}
      <WeeksChart label="Hours falling due" weeks={weeks} unit="hour" />
      <Row wrap style={styles.keys}>
        <Key colour={colours.cream}>Hours due, without travel</Key>
        <Key colour={colours.controlEdge}>{`Hours of ${counted(crewSize, 'person', 'people')}, less absences`}</Key>
        {weeks.some(({ amount, limit }) => amount > limit) && <Key colour={colours.danger}>Hours over</Key>}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  keys: { rowGap: space.tight },
  key: { gap: space.tight },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});

export default LookAhead;
