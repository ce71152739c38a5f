import { counted, inZone } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import { BarChart, Grid, YAxis } from 'react-native-svg-charts';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { colours, fonts, space } from '../../theme';

const HEIGHT = 160;
const INSET = { top: 10, bottom: 10 };
const AXIS_WIDTH = 36;
const DAYS_NAMED = 7;

const dayText = (day, format) => inZone(day, 'UTC').toFormat(format);

const describe = (days) =>
  days
    .filter(({ count }) => count)
    .map(({ day, count }) => `${dayText(day, 'ccc d LLL')}: ${counted(count, 'visit')}`)
    .join(', ') || 'none';

/** One bar a day. Up to a week names every day, and a longer range its two ends. */
const VisitsChart = ({ days }) => {
  const counts = days.map(({ count }) => count);
  const max = Math.max(1, ...counts);
  const numberOfTicks = Math.min(4, max);
  const namesAll = days.length <= DAYS_NAMED;
  return (
    <Card title="Visits per day">
      <View accessible role="img" aria-label={`Visits per day: ${describe(days)}`}>
        <View style={styles.plot}>
          <YAxis
            data={[0, max]}
            numberOfTicks={numberOfTicks}
            contentInset={INSET}
            svg={{ fill: colours.meta, fontSize: 12, fontFamily: fonts.regular }}
            style={styles.axis}
          />
          <BarChart
            data={counts}
            yMin={0}
            yMax={max}
            numberOfTicks={numberOfTicks}
            contentInset={INSET}
            spacingInner={0.3}
            spacingOuter={0.15}
            svg={{ fill: colours.cream }}
            style={styles.fill}
          >
            <Grid direction="HORIZONTAL" belowChart svg={{ stroke: colours.edge }} />
          </BarChart>
        </View>
        <View style={styles.days}>
          {(namesAll ? days : [days[0], days.at(-1)]).map(({ day }) => (
            <Text key={day} kind="caption" centred style={namesAll && styles.fill}>
              {namesAll ? `${dayText(day, 'ccc')}\n${dayText(day, 'd')}` : dayText(day, 'd LLL yyyy')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', height: HEIGHT },
  axis: { width: AXIS_WIDTH },
  fill: { flex: 1 },
  days: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH, marginTop: space.tight },
});

export default VisitsChart;
