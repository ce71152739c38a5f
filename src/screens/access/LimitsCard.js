import { accessSchema } from '@field-service/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DraftNotice from '../../components/DraftNotice';
import Notice from '../../components/Notice';
import { useServerForm } from '../../hooks/useServerForm';
import { updateMember } from '../../services/api/team';
import { tell } from '../../services/platform/toast';
import { LimitFields } from './AccessFields';

const LimitsForm = ({ member: { id, name, regionIds, accessUntil } }) => {
  const limits = { regionIds, accessUntil };
  const save = async (values) => {
    // Only what differs is sent, so that it undoes no other admin's change.
    const differs = ([field, value]) => JSON.stringify(value) !== JSON.stringify(limits[field]);
    await updateMember(id, Object.fromEntries(Object.entries(values).filter(differs)));
    tell('Limits changed');
  };
  const form = useServerForm(accessSchema, limits, save, { key: `limits:${id}`, title: `Limits of ${name}` });
  return (
    <Card title="Limits">
      <DraftNotice draft={form.draft} />
      <LimitFields control={form.control} />
      <Notice>{form.problem}</Notice>
      <Button
        title="Change limits"
        look={form.unsaved ? 'main' : 'secondary'}
        disabled={!form.unsaved}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
};

/** Changes which sites a member sees, and their last day. It starts afresh from each change that is saved. */
const LimitsCard = ({ member }) => <LimitsForm key={`${member.limitedAt} ${member.accessUntil}`} member={member} />;

export default LimitsCard;
