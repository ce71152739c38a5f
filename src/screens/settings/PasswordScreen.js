import { passwordChangeSchema } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Text from '../../components/Text';
import { NO_DRAFT } from '../../hooks/useDraft';
import { useServerForm } from '../../hooks/useServerForm';
import { changePassword } from '../../services/api/account';
import { tell } from '../../services/platform/toast';

const PasswordScreen = ({ navigation }) => {
  const save = async (body) => {
    await changePassword(body);
    tell('Password changed');
    navigation.goBack();
  };
  const form = useServerForm(passwordChangeSchema, { current: '', password: '' }, save, NO_DRAFT);
  return (
    <FormPage title="Your password" action="Save password" form={form}>
      <Text kind="secondary">Changing it signs you out on every other device.</Text>
      <Field control={form.control} name="current" label="Current password" secret autoComplete="current-password" />
      <Field
        control={form.control}
        name="password"
        label="New password"
        secret
        autoComplete="new-password"
        placeholder="At least 8 characters"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
};

export default PasswordScreen;
