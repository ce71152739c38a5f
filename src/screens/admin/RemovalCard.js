import { counted } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import Text from '../../components/Text';
import { removeMember } from '../../services/api/team';
import { tell } from '../../services/platform/toast';

const RemovalCard = ({ member, others, onRemoved }) => {
  const [handOverTo, setHandOverTo] = useState('');
  const [asking, setAsking] = useState(false);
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
