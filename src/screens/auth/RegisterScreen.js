import { registerSchema } from '@field-service/rules';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ServerField, { EMAIL_INPUT } from './ServerField';
import { useAccountForm } from './useAccountForm';

const BLANK = { name: '', email: '', phone: '', password: '' };

const RegisterScreen = ({ navigation }) => {
  const { control, submit, busy, problem } = useAccountForm('/auth/register', registerSchema, BLANK);
  return (
    <Page title="Create an account" onBack={navigation.goBack}>
      <ServerField control={control} />
      <Field control={control} name="name" label="Name" icon="person-outline" autoComplete="name" />
      <Field control={control} {...EMAIL_INPUT} />
      <Field
        control={control}
        name="phone"
        label="Phone (optional)"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <Field
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        secret
        autoComplete="new-password"
        placeholder="At least 8 characters"
        onSubmitEditing={submit}
      />
      <Notice>{problem}</Notice>
      <Button title="Register" look="secondary" busy={busy} onPress={submit} />
    </Page>
  );
};

export default RegisterScreen;
