import { accountDeletionSchema, can } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { NO_DRAFT } from '../../hooks/useDraft';
import { useCan, useChoices } from '../../hooks/useLocal';
import { useServerForm } from '../../hooks/useServerForm';
import { deleteAccount } from '../../services/api/account';
import { leaveForGood } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import { colours } from '../../theme';

const DeleteAccountScreen = () => {
  const workspace = useSession((session) => session.workspace);
  // There are none before the first sync.
  const members = useChoices('members');
  const headcount = members.length;
  const admins = members.filter((member) => can(member, 'team.manage'));
  const isLastAdmin = useCan('team.manage') && admins.length === 1 && headcount > 1;
  const erasesWorkspace = Boolean(workspace) && headcount <= 1;
  const leave = (data) => leaveForGood(() => deleteAccount(data));
  const form = useServerForm(accountDeletionSchema, { password: '' }, leave, NO_DRAFT);
  return (
    <FormPage title="Delete account" action="Delete for good" look="danger" form={form}>
      <Notice>
        {erasesWorkspace &&
          `${headcount ? 'As' : 'If'} you are the only member of ${workspace.name}, the workspace is erased too, with all its sites, tasks, visits and photos. Export what you need first.`}
      </Notice>
      <Notice colour={colours.warning}>
        {isLastAdmin && `You are the only admin of ${workspace.name}. First make someone else an admin, under Team.`}
      </Notice>
      <Text>
        {erasesWorkspace
          ? 'Your e-mail, phone number and position are erased, and unsent work is lost. This cannot be undone.'
          : 'Your e-mail, phone number and position are erased, your open tasks become unassigned, and unsent work is lost. Your name stays on the work that you did. This cannot be undone.'}
      </Text>
      <Field control={form.control} name="password" label="Password" secret autoComplete="current-password" />
    </FormPage>
  );
};

export default DeleteAccountScreen;
