import { counted, isOpen } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { useLocal } from '../../hooks/useLocal';
import { removeMember } from '../../services/api/team';
import { tell } from '../../services/platform/toast';
import AssignmentWarning from '../access/AssignmentWarning';

const RemovalCard = ({ member, others, onRemoved }) => {
  const [handOverTo, setHandOverTo] = useState('');
  const [asking, setAsking] = useState(false);
  const siteIds = useLocal(['openTaskSites', member.userId], ['tasks'], (records) =>
    records.where('tasks', 'assigneeId', member.userId).flatMap((task) => (isOpen(task) ? task.locationId : [])),
  );
  const removal = useMutation({
    mutationFn: () => removeMember(member.id, handOverTo),
    onSuccess: () => {
      tell(`${member.name} was removed`);
      onRemoved();
    },
  });
  const remove = () => {
    setAsking(false);
    removal.mutate();
  };
  const options = [
    { value: '', title: 'Nobody' },
    ...others.map(({ userId, name, email }) => ({ value: userId, title: name, detail: email })),
  ];
  return (
    <Card title="Leaving the team">
      <Text kind="secondary">They lose access at once. Their name stays on the work that they did.</Text>
      {member.openTasks > 0 && (
        <Select
          label={`Hand ${counted(member.openTasks, 'open task')} to`}
          options={options}
          value={handOverTo}
          onChange={setHandOverTo}
        />
      )}
      <AssignmentWarning userId={handOverTo} siteIds={siteIds} />
      <Notice>{removal.error?.message}</Notice>
      <Button title="Remove member" look="danger" busy={removal.isPending} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`Remove ${member.name}?`}
          message="Work that their phone has not sent yet will not arrive. They need a new invite code to come back."
          action="Remove"
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default RemovalCard;
