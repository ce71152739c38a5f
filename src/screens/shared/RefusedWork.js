import { DECLARATIONS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Fragment, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { tell, warn } from '../../services/platform/toast';
import { currentReplica } from '../../services/session/session';
import { colours } from '../../theme';
import { formatWhen } from '../../utils/format';
import CorrectionDialog from '../attention/CorrectionDialog';
import EntryFacts from '../attention/EntryFacts';
import { useRefusedWork } from '../attention/useRefusedWork';
import { DETAIL_SCREENS } from '../inbox/open-alert';

const warnOf = ({ message }) => warn(message);

/** A refused entry and those that depend on it, which are sent again or discarded together. */
const RefusedWork = ({ entries }) => {
  const [first, ...dependents] = entries;
  const navigation = useNavigation();
  const zone = useZone();
  const { shown, text, reason, mayRetry, mayCorrect, mayRestore, record } = useRefusedWork(entries);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const send = async (changes) => {
    await currentReplica().retry(first, changes);
    // One that is still refused stays, on a card of its own.
    for (const entry of dependents) await currentReplica().retry(entry).catch(warnOf);
  };
  const retrying = useMutation({ mutationFn: () => send(), onError: warnOf });
  const discard = () => Promise.all(entries.map(currentReplica().discard)).catch(warnOf);
  const copy = () => setStringAsync(text).then(() => tell('Copied'));
  const holdsInput = shown.some(({ facts }) => facts.length);

  return (
    <Card stripe={colours.danger}>
      <Text kind="strong" role="heading">
        {shown[0].heading}
      </Text>
      <Text kind="caption">{formatWhen(first.createdAt, zone)}</Text>
      <Notice>{reason}</Notice>
      {shown.map(({ entry, heading, facts }, place) => (
        <Fragment key={entry.id}>
          {place > 0 && <Text kind="label">{`Held with it: ${heading}`}</Text>}
          <EntryFacts entry={entry} facts={facts} />
        </Fragment>
      ))}
      <Row wrap>
        {mayRetry && (
          <Button
            title={first.error.code === 'task_worked_on' ? 'Remove anyway' : 'Retry'}
            busy={retrying.isPending}
            onPress={() => retrying.mutate()}
          />
        )}
        {mayCorrect && (
          <Button title="Correct" look={mayRetry ? 'secondary' : 'main'} onPress={() => setDialog('correct')} />
        )}
        {mayRestore && !mayRetry && (
          <Button title="Removed tasks" onPress={() => navigation.navigate('RemovedTasks')} />
        )}
        {record && (
          <Button
            title={`Open ${DECLARATIONS[record.kind].noun}`}
            look="secondary"
            onPress={() => navigation.navigate(DETAIL_SCREENS[record.kind], { id: record.id })}
          />
        )}
        {holdsInput && <Button title="Copy text" look="secondary" onPress={copy} />}
        <Button title="Discard" look="danger" onPress={holdsInput ? () => setDialog('discard') : discard} />
      </Row>
      {dialog === 'correct' && <CorrectionDialog entry={first} reason={reason} onSend={send} onClose={close} />}
      {dialog === 'discard' && (
        <Confirm
          title="Discard this work?"
          message="What you entered is not saved anywhere else."
          action="Discard for good"
          onConfirm={discard}
          onClose={close}
        />
      )}
    </Card>
  );
};

export default RefusedWork;
