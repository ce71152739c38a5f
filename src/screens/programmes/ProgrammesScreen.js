import { counted, isRepeatingTask } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useCan, useReady, useRecord } from '../../hooks/useLocal';
import { useProgrammes, useProgrammeSites } from '../../hooks/useProgrammes';
import { describeInterval } from '../../utils/programmes/words';
import FirstSync from '../shared/FirstSync';
import LookAhead from './LookAhead';
import ShareRow from './ShareRow';

const PER_PAGE = 50;

const NONE_YET = {
  icon: 'repeat',
  title: 'No programmes yet',
  hint: 'A programme is work that repeats, such as inspecting every substation every six months. It makes each task in time, and shows which sites are out of date.',
};

const ProgrammeCard = ({ programme, onPress }) => {
  const { all } = useProgrammeSites(programme);
  const site = useRecord('locations', programme.locationIds[0]);
  const where = (isRepeatingTask(programme) && site?.name) || (all.total > 0 && counted(all.total, 'site'));
  const detail = [programme.paused && 'Paused', describeInterval(programme.every), where].filter(Boolean).join(' · ');
  return (
    <Card>
      <ShareRow title={programme.title} detail={detail} counts={all} onPress={onPress} />
    </Card>
  );
};

const ProgrammesScreen = ({ navigation }) => {
  const programmes = useProgrammes();
  const [shown, setShown] = useState(PER_PAGE);
  const empty = useReady() ? <EmptyState {...NONE_YET} /> : <FirstSync />;
  const footer = useCan('programme.manage') && (
    <Button title="New programme" icon="add" onPress={() => navigation.navigate('ProgrammeForm')} />
  );
  return (
    <Page title="Programmes" onBack={navigation.goBack} footer={footer}>
      {programmes.length ? <LookAhead /> : empty}
      {[...programmes]
        .sort((a, b) => isRepeatingTask(a) - isRepeatingTask(b))
        .slice(0, shown)
        .map((programme) => (
          <ProgrammeCard
            key={programme.id}
            programme={programme}
            onPress={() => navigation.navigate('ProgrammeDetail', { id: programme.id })}
          />
        ))}
      {programmes.length > shown && <Button title="Show more" look="link" onPress={() => setShown(shown + PER_PAGE)} />}
    </Page>
  );
};

export default ProgrammesScreen;
