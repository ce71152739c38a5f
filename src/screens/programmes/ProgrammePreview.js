import { counted } from '@field-service/rules';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { colours } from '../../theme';
import WeeksChart from './WeeksChart';

const ProgrammePreview = ({ preview }) => {
  if (!preview)
    return <Text kind="secondary">Give a valid interval, start and number of days to see the tasks a week.</Text>;
  const { count, overdue, weeks } = preview;
  if (!count)
    return <Notice colour={colours.warning}>This covers no sites now. Any that match later will join it.</Notice>;
  const busiest = Math.max(...weeks.map(({ amount }) => amount));
  return (
    <Card>
      <Text kind="section" role="heading">{`Covers ${counted(count, 'site')}`}</Text>
      <Text kind="secondary">{`Tasks a week for the next year. The busiest has ${counted(busiest, 'task')}.`}</Text>
      <WeeksChart label="Tasks a week" weeks={weeks} unit="task" />
      {overdue > 0 && (
        <Text kind="secondary" colour={colours.warning}>
          {`The first week includes ${counted(overdue, 'site')} already overdue.`}
        </Text>
      )}
    </Card>
  );
};

export default ProgrammePreview;
