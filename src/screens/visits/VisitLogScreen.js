import { movesFor } from '@field-service/rules';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import DraftNotice from '../../components/DraftNotice';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useCanAt } from '../../hooks/useAccess';
import { useMe, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours, space } from '../../theme';
import { formatWhen } from '../../utils/format';
import { unansweredIn } from '../checklist/finishing';
import SiteWarnings from '../locations/SiteWarnings';
import { NO_SITE } from '../shared/Unavailable';
import PositionNotice from './PositionNotice';
import { useVisitForm } from './useVisitForm';
import VisitFields from './VisitFields';

/** Takes the site's `locationId`, and perhaps a `taskId` and an `outcome` to start with. */
const VisitLogScreen = ({ navigation, route }) => {
  const { locationId } = route.params;
  const me = useMe();
  const site = useRecord('locations', locationId);
  const when = formatWhen(useNow(), useZone());
  const { form, draft, fix, saved, save, discard } = useVisitForm(site, route.params);
  const { isDirty, isSubmitting } = form.formState;
  const unsaved = (isDirty || isSubmitting) && !saved;
  const defect = useRecord('defects', saved?.id);
  const offersFollowUp = useCanAt('task.edit', locationId) && Boolean(defect) && !site?.deleted;
  const finished = Boolean(saved) && !offersFollowUp;
  const [outcome, chosenId] = useWatch({ control: form.control, name: ['outcome', 'taskId'] });
  const task = useRecord('tasks', chosenId);
  const couldComplete = outcome !== 'no_access' && task && movesFor(me, task).some(({ to }) => to === 'completed');
  const stillToAnswer = useRecords(({ records }) => couldComplete && unansweredIn(records, task)?.message);
  const mayComplete = couldComplete && !stillToAnswer;
  const close = () => navigation.isFocused() && navigation.goBack();

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const saving = (completes) => ({ busy: isSubmitting, disabled: finished, onPress: () => save(completes) });
  const footer = site && !offersFollowUp && (
    <Row>
      <Button title="Save visit" look={mayComplete ? 'secondary' : 'main'} style={styles.grow} {...saving(false)} />
      {mayComplete && <Button title="Save and complete task" style={styles.rest} {...saving(true)} />}
    </Row>
  );

  return (
    <Sheet title="Log visit" held={unsaved} footer={footer} onClose={close}>
      {!site && <EmptyState {...NO_SITE} />}
      {site && !offersFollowUp && (
        <>
          <SiteWarnings site={site} />
          <DraftNotice draft={draft} />
          <View>
            <Text kind="section">{site.name}</Text>
            <Text kind="secondary">{when}</Text>
          </View>
          <PositionNotice fix={fix} site={site} />
          <VisitFields form={form} locationId={locationId} />
          <Notice colour={colours.warning}>{stillToAnswer && `The task stays open. ${stillToAnswer}`}</Notice>
        </>
      )}
      {site && offersFollowUp && (
        <EmptyState icon="construct-outline" title="Issue recorded" hint="Add a task so that someone deals with it.">
          <Button
            title="Add follow-up task"
            onPress={() => navigation.replace('TaskForm', { locationId, defectId: defect.id })}
          />
          <Button title="Not now" look="secondary" onPress={close} />
        </EmptyState>
      )}
      <DiscardGuard unsaved={unsaved} title="Discard this visit?" onDiscard={discard} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  rest: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.gap },
});

export default VisitLogScreen;
