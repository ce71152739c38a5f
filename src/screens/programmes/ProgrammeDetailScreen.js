import { useState } from 'react';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useCan, useIsPending } from '../../hooks/useLocal';
import { editOf, useOperation } from '../../hooks/useOperation';
import { useProgramme } from '../../hooks/useProgrammes';
import { tell } from '../../services/platform/toast';
import { colours } from '../../theme';
import NoProgramme from './NoProgramme';
import ProgrammeShares from './ProgrammeShares';
import ProgrammeSummary from './ProgrammeSummary';
import RegisterDialog from './RegisterDialog';

const QUIET = { iconOnly: true, look: 'secondary' };

const ProgrammePage = ({ programme, navigation }) => {
  const { id, title, paused } = programme;
  const { run } = useOperation();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const setPaused = (isPaused) => {
    close();
    run('programme.update', ...editOf(programme, { paused: isPaused }));
  };
  const remove = async () => {
    close();
    if (!(await run('programme.delete', { id }))) return;
    tell('Programme deleted');
    navigation.goBack();
  };

  const actions = useCan('programme.manage') && (
    <>
      <Button title="Delete programme" icon="trash-outline" {...QUIET} onPress={() => setAsking('delete')} />
      {paused ? (
        <Button title="Resume programme" icon="play-outline" {...QUIET} onPress={() => setPaused(false)} />
      ) : (
        <Button title="Pause programme" icon="pause-outline" {...QUIET} onPress={() => setAsking('pause')} />
      )}
      <Button
        title="Edit programme"
        icon="create-outline"
        {...QUIET}
        onPress={() => navigation.navigate('ProgrammeForm', { id })}
      />
    </>
  );
  const footer = useCan('report.export') && (
    <Button title="Export register" icon="download-outline" look="secondary" onPress={() => setAsking('period')} />
  );

  return (
    <Page title="Programme" onBack={navigation.goBack} actions={actions} footer={footer}>
      <Notice colour={colours.warning}>{paused && 'Paused. It makes no tasks, and its sites still fall due.'}</Notice>
      <ProgrammeSummary programme={programme} />
      <Notice colour={colours.warning}>
        {useIsPending(id) && 'Its sites and tasks will follow your change once it has synced.'}
      </Notice>
      <ProgrammeShares programme={programme} />
      {asking === 'period' && <RegisterDialog programme={programme} onClose={close} />}
      {asking === 'pause' && (
        <Confirm
          title={`Pause ${title}?`}
          message="Its tasks that nobody has touched are withdrawn, and no more are made until you resume it."
          action="Pause"
          onConfirm={() => setPaused(true)}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Confirm
          title={`Delete ${title}?`}
          message="Its tasks that nobody has touched are withdrawn, and its register can no longer be exported. Finished tasks stay. This cannot be undone."
          action="Delete"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </Page>
  );
};

const ProgrammeDetailScreen = ({ navigation, route }) => {
  const programme = useProgramme(route.params.id);
  if (!programme) return <NoProgramme onBack={navigation.goBack} />;
  return <ProgrammePage key={programme.id} programme={programme} navigation={navigation} />;
};

export default ProgrammeDetailScreen;
