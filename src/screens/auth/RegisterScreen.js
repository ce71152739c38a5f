import { registerSchema } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from './inputs';
import KeepField from './KeepField';
import ServerField from './ServerField';
import { register } from '../../services/api/account';
import { useAccountForm } from './useAccountForm';

const BLANK = { name: '', email: '', phone: '', password: '' };

const RegisterScreen = () => {
  const form = useAccountForm('register', register, registerSchema, BLANK);
  const { control } = form;
  return (
    <FormPage title="Create an account" action="Register" look="secondary" form={form}>
      <ServerField control={control} />
      <Field control={control} {...NAME_INPUT} />
      <Field control={control} {...EMAIL_INPUT} />
      <Field
        control={control}
        name="phone"
        label="Phone (optional)"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <Field control={control} {...NEW_PASSWORD_INPUT} onSubmitEditing={form.submit} />
      <KeepField control={control} />
    </FormPage>
  );
};

export default RegisterScreen;
