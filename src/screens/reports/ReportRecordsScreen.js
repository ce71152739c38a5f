import { FIGURE_KEYS, REPORT_FIGURES, reportFilterSchema } from '@field-service/rules';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Text from '../../components/Text';
import Unavailable from '../shared/Unavailable';
import { rangeText, useFilterChoices } from './filter-words';
import RecordRows from './RecordRows';
import { filterOf } from './records-address';

const NO_REPORT = { icon: 'help-outline', title: 'Report not found', hint: 'Go back and choose a figure.' };

const TITLES = { onTimeShare: 'Completed late' };

const EXPLANATIONS = {
  taskCount: 'A task counts on the day of its completion, else its due day, else the day it was made.',
  onTimeShare: 'These lower the share completed on time. A task with no due date does not count either way.',
  timeOnSiteMin: 'The time for which these completed tasks were active, without their pauses.',
  averageCompletionMin: 'From the first start of each of these tasks to its completion, pauses included.',
};

/** The visits, tasks or defects behind one figure of a report. */
const ReportRecordsScreen = ({ route: { params }, navigation }) => {
  const { figure } = params;
  const filter = filterOf(params);
  const names = useFilterChoices(filter).map(({ name }) => name);
  if (!FIGURE_KEYS.includes(figure) || !reportFilterSchema.safeParse(filter).success) {
    return <Unavailable title="Report" reason={NO_REPORT} onBack={navigation.goBack} />;
  }
  const scope = [figure !== 'overdue' && rangeText(filter), ...names, filter.unassigned && 'Unassigned'].filter(
    Boolean,
  );
  return (
    <Page title={TITLES[figure] ?? REPORT_FIGURES[figure].label} onBack={navigation.goBack}>
      {scope.length > 0 && <Text kind="label">{scope.join(' · ')}</Text>}
      {EXPLANATIONS[figure] && <Text kind="secondary">{EXPLANATIONS[figure]}</Text>}
      <Card>
        <RecordRows key={JSON.stringify(params)} figure={figure} filter={filter} />
      </Card>
    </Page>
  );
};

export default ReportRecordsScreen;
