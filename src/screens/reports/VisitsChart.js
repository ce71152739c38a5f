import { counted, formatCount } from '@field-service/rules';
import { StyleSheet, View } from 'react-native';
import { AreaChart, BarChart, Grid, YAxis } from 'react-native-svg-charts';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { colours, fonts, space } from '../../theme';
import { dayText } from './filter-words';

const HEIGHT = 160;
const INSET = { top: 10, bottom: 10 };
const AXIS_WIDTH = 42;
const DAYS_NAMED = 7;
const MOST_BARS = 92;

const describe = (days) => {
  const busy = days.filter(({ count }) => count);
  if (busy.length > MOST_BARS) return `visits on ${formatCount(busy.length)} of ${counted(days.length, 'day')}`;
  return busy.map(({ day, count }) => `${dayText(day, 'ccc d LLL')}: ${counted(count, 'visit')}`).join(', ');
};

/** One bar a day, or one outline where bars would be too thin. Up to a week names every day, and more its two ends. */
const VisitsChart = ({ days }) => {
  const counts = days.map(({ count }) => count);
  const max = Math.max(1, ...counts);
  const numberOfTicks = Math.min(4, max);
  const namesAll = days.length <= DAYS_NAMED;
  const Chart = days.length <= MOST_BARS ? BarChart : AreaChart;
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
          <Chart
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
          </Chart>
        </View>
        <View style={styles.days}>
          {(namesAll ? days : [days[0], days.at(-1)]).map(({ day }) => (
            <Text key={day} kind="caption" centred style={namesAll && styles.fill}>
              {namesAll ? `${dayText(day, 'ccc')}\n${dayText(day, 'd')}` : dayText(day)}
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
