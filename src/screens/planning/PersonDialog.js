import { baseOf, DEFAULT_WORKDAY, INVALID_DATE, standingPlanOf } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import DayInput from '../../components/DayInput';
import Dialog from '../../components/Dialog';
import Labelled from '../../components/Labelled';
import MenuRow from '../../components/MenuRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAll, useCan } from '../../hooks/useLocal';
import { useOperation } from '../../hooks/useOperation';
import { formatSpan, WEEKDAY_NAMES } from '../../utils/planning/days';
import ReplanOffer from './ReplanOffer';

/** A member's hours and absences. Recording an absence over planned work offers to replan it. */
const PersonDialog = ({ view, member, onProposed, onClose }) => {
  const navigation = useNavigation();
  const { run, isPending } = useOperation();
  const [{ from, to }, setSpan] = useState({ from: view.day, to: view.day });
  const [stranded, setStranded] = useState([]);
  const mayManage = useCan('workday.manage', member);
  const { userId } = member;
  const workday = member.workday ?? DEFAULT_WORKDAY;
  const absences = useAll('absences')
    .filter((absence) => absence.userId === userId && !absence.deleted && absence.to >= view.today)
    .sort((a, b) => (a.from < b.from ? -1 : 1));
  const isRecorded = from <= to && absences.some((absence) => absence.from <= from && to <= absence.to);

  const record = async () => {
    if (!(await run('absence.create', { userId, from, to }))) return;
    const isTheirs = (task) => task.assigneeId === userId && standingPlanOf(task, view.today);
    setStranded(view.openTasks.filter((task) => isTheirs(task) && from <= task.plannedOn && task.plannedOn <= to));
  };
  const openHours = () => {
    onClose();
    navigation.navigate('Workday', { id: member.id });
  };

  return (
    <Dialog title={member.name} onClose={onClose}>
      {stranded.length ? (
        <ReplanOffer {...{ view, member, onProposed, onClose }} tasks={stranded} />
      ) : (
        <>
          {mayManage && (
            <MenuRow
              title="Working hours and base"
              icon="time-outline"
              detail={[
                `${workday.from}–${workday.to}`,
                workday.weekdays.map((day) => WEEKDAY_NAMES[day - 1]).join(', ') || 'No working days',
                baseOf(member) ? 'Has a base' : 'No base',
              ].join(' · ')}
              onPress={openHours}
            />
          )}
          <Text kind="strong" role="heading">
            Absences
          </Text>
          {!absences.length && <Text kind="secondary">None is coming up.</Text>}
          {absences.map((absence) => (
            <Row key={absence.id}>
              <Text style={styles.half}>{formatSpan(absence)}</Text>
              {mayManage && (
                <Button
                  title={`Remove absence ${formatSpan(absence)}`}
                  icon="trash-outline"
                  iconOnly
                  look="link"
                  onPress={() => run('absence.delete', { id: absence.id })}
                />
              )}
            </Row>
          ))}
          {mayManage && (
            <>
              <Row wrap>
                <Labelled label="First day" style={styles.half}>
                  <DayInput
                    label="First day"
                    value={from}
                    onChange={(day) => setSpan({ from: day, to: day !== INVALID_DATE && day > to ? day : to })}
                  />
                </Labelled>
                <Labelled label="Last day" style={styles.half}>
                  <DayInput label="Last day" value={to} onChange={(day) => setSpan({ from, to: day })} />
                </Labelled>
              </Row>
              <Button title="Record absence" busy={isPending} disabled={isRecorded} onPress={record} />
            </>
          )}
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });

export default PersonDialog;
