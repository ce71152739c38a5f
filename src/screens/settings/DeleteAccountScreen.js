import { accountDeletionSchema } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { deleteAccount } from '../../services/api/account';
import { leave } from '../../services/session/session';

const DeleteAccountScreen = () => {
  const form = useServerForm(accountDeletionSchema, { password: '' }, async (data) => {
    await deleteAccount(data);
    await leave();
  });
  return (
    <FormPage title="Delete account" action="Delete for good" look="danger" form={form}>
      <Text>
        Your e-mail, phone number and position are erased, your open tasks become unassigned, and unsent work is lost.
        Your name stays on the work that you did. This cannot be undone.
      </Text>
      <Field control={form.control} name="password" label="Password" secret autoComplete="current-password" />
    </FormPage>
  );
};

export default DeleteAccountScreen;
