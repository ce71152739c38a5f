import { sentenceOf } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { currentReplica } from '../../services/session/session';
import { tell, warn } from '../../services/platform/toast';
import { colours } from '../../theme';
import { formatWhen } from '../../utils/format';
import { describeEntry, typedTextOf } from '../../utils/outbox-entries';

/** A refused entry and those that depend on it, which are retried or discarded together. */
const RefusedWork = ({ entries }) => {
  const [first, ...dependents] = entries;
  const zone = useZone();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (deed) => {
      for (const entry of entries) await currentReplica()[deed](entry);
    },
    onError: ({ message }) => warn(message),
  });
  const typed = entries.map(typedTextOf).filter(Boolean).join('\n\n');
  const copy = () => setStringAsync(typed).then(() => tell('Copied'));
  return (
    <Card stripe={colours.danger}>
      <Text kind="strong" role="heading">
        {describeEntry(first)}
      </Text>
      <Text kind="caption">{formatWhen(first.createdAt, zone)}</Text>
      <Notice>{sentenceOf(first.error)}</Notice>
      {dependents.map((entry) => (
        <Text key={entry.id} kind="secondary">{`Held with it: ${describeEntry(entry)}`}</Text>
      ))}
      {typed ? <Text selectable>{typed}</Text> : null}
      <Row wrap>
        <Button title="Retry" busy={isPending} onPress={() => mutate('retry')} />
        {typed ? <Button title="Copy text" look="secondary" onPress={copy} /> : null}
        <Button title="Discard" look="danger" onPress={() => (typed ? setAsking(true) : mutate('discard'))} />
      </Row>
      {asking && (
        <Confirm
          title="Discard this work?"
          message="Its text is not saved anywhere else."
          action="Discard for good"
          onConfirm={() => mutate('discard')}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default RefusedWork;
