import { taskSchema } from '@field-service/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DraftNotice from '../../components/DraftNotice';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Labelled from '../../components/Labelled';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { useReady, useRecord } from '../../hooks/useLocal';
import { useServerForm } from '../../hooks/useServerForm';
import { tell } from '../../services/platform/toast';
import { currentReplica } from '../../services/session/session';
import { colours, radii, space, surfaces } from '../../theme';
import AssignmentWarning from '../access/AssignmentWarning';
import CallButton from '../map/CallButton';
import FirstSync from '../shared/FirstSync';
import { useCrewNear } from './useCrewNear';

const TITLE = 'Dispatch a fault';
const schema = taskSchema.pick({ title: true });

const Candidate = ({ person: { title, detail, remarks, warning, member }, isChosen, onPress }) => (
  <Row style={[styles.person, isChosen && styles.chosen]}>
    <Touch
      role="radio"
      aria-checked={isChosen}
      label={title}
      accessibilityHint={[remarks, detail, warning].filter(Boolean).join('. ')}
      style={[surfaces.row, styles.fill]}
      onPress={onPress}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} />
      <View style={styles.fill}>
        <Text kind="strong">{title}</Text>
        {remarks ? <Text kind="secondary">{remarks}</Text> : null}
        <Text kind="caption">{detail}</Text>
        {warning ? (
          <Text kind="caption" colour={colours.warning}>
            {warning}
          </Text>
        ) : null}
      </View>
    </Touch>
    <CallButton member={member} iconOnly />
  </Row>
);

const DispatchForm = ({ site, onLeave }) => {
  const [, ...people] = useCrewNear(site);
  const [assigneeId, setAssigneeId] = useState(null);
  const send = async ({ title }) => {
    const chosen = people.find(({ value }) => value === assigneeId);
    if (!chosen) throw new Error('Choose who to send.');
    const payload = { id: randomUUID(), title, locationId: site.id, assigneeId, urgent: true };
    await currentReplica().submit('task.create', [{ payload }]);
    tell(`Urgent task assigned to ${chosen.title}`);
    onLeave();
  };
  const drafting = { key: `fault:${site.id}`, title: `Fault at ${site.name}`, labels: { title: 'What is wrong' } };
  const form = useServerForm(schema, { title: 'Fault' }, send, drafting);
  const footer = (
    <>
      <AssignmentWarning userId={assigneeId} siteIds={[site.id]} />
      <Notice>{form.problem}</Notice>
      <Button title="Dispatch now" icon="flash" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page title={TITLE} onBack={onLeave} footer={footer}>
      <DraftNotice draft={form.draft} />
      <Text kind="section">{site.name}</Text>
      <Field control={form.control} name="title" label="What is wrong" selectTextOnFocus />
      <Labelled label="Who to send, nearest first of those at work">
        {people.map((person) => (
          <Candidate
            key={person.value}
            person={person}
            isChosen={person.value === assigneeId}
            onPress={() => setAssigneeId(person.value)}
          />
        ))}
      </Labelled>
    </Page>
  );
};

/** Makes an urgent task at a site, for one of the people nearest to it. */
const DispatchScreen = ({ navigation, route }) => {
  const [ready, site] = [useReady(), useRecord('locations', route.params.locationId)];
  if (site && !site.deleted) return <DispatchForm key={site.id} site={site} onLeave={navigation.goBack} />;
  return (
    <Page title={TITLE} onBack={navigation.goBack}>
      {ready ? <EmptyState icon="location-outline" title="This site is no longer available" /> : <FirstSync />}
    </Page>
  );
};

const styles = StyleSheet.create({
  person: { ...surfaces.card, borderRadius: radii.tile, padding: space.gap },
  chosen: { borderColor: colours.cream },
  fill: { flex: 1 },
});

export default DispatchScreen;
