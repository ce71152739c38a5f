import { counted } from '@field-service/rules';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Text from '../../components/Text';
import { useNameOf } from '../../hooks/useLocal';
import { useWords } from '../../hooks/useWords';
import { describeInterval } from '../../utils/programmes/words';

const ProgrammeSummary = ({ programme }) => {
  const { title, every, from, leadDays, locationIds, assigneeId, templateId } = programme;
  const words = useWords();
  const listOf = (field) => words.value('programmes', field, programme[field]);
  const covered = locationIds.length
    ? (locationIds.length === 1 && words.name('locations', locationIds[0])) ||
      counted(locationIds.length, 'chosen site')
    : `${listOf('types') || 'All types'} · ${listOf('regionIds') || 'All regions'}`;
  return (
    <Card>
      <Text kind="title" role="heading">
        {title}
      </Text>
      <Fact icon="repeat">{`${describeInterval(every)}, ${from === 'calendar' ? 'on fixed dates' : 'from the day it was done'}`}</Fact>
      <Fact icon="location-outline">{covered}</Fact>
      <Fact icon="time-outline">{`Each task appears ${leadDays ? `${counted(leadDays, 'day')} before` : 'on the day'} it is due`}</Fact>
      <Fact icon="person-outline">{useNameOf(assigneeId) ?? 'Unassigned'}</Fact>
      {templateId ? <Fact icon="list-outline">{listOf('templateId')}</Fact> : null}
    </Card>
  );
};

export default ProgrammeSummary;
