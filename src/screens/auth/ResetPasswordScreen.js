import { passwordResetSchema } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { resetPassword, signIn } from '../../services/api/account';
import { admit, chooseServer } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './inputs';
import ServerField, { serverSchema } from './ServerField';
import { visitorDrafting } from './visitor-drafting';

const schema = passwordResetSchema.extend({ server: serverSchema });

const resetAndSignIn = async ({ server, email, code, password }) => {
  await chooseServer(server);
  await resetPassword({ email, code, password });
  await admit(() => signIn({ email, password }));
};

const ResetPasswordScreen = () => {
  const blank = { server: useSession.getState().serverUrl, email: '', code: '', password: '' };
  const form = useServerForm(schema, blank, resetAndSignIn, visitorDrafting('reset-password'));
  const { control } = form;
  return (
    <FormPage title="Reset password" action="Set new password" look="secondary" form={form}>
      <Text kind="secondary">Ask your admin for a reset code. If you are an admin, ask whoever runs the server.</Text>
      <ServerField control={control} />
      <Field control={control} {...EMAIL_INPUT} />
      <Field
        control={control}
        name="code"
        label="Reset code"
        icon="key-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field control={control} {...NEW_PASSWORD_INPUT} label="New password" onSubmitEditing={form.submit} />
    </FormPage>
  );
};

export default ResetPasswordScreen;
