import { signInSchema } from '@field-service/rules';
import Button from '../../components/Button';
import DraftNotice from '../../components/DraftNotice';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ExpoGoNotice from '../install/ExpoGoNotice';
import DepartureNotice from '../shared/DepartureNotice';
import { EMAIL_INPUT, OWN_PASSWORD_INPUT } from './inputs';
import KeepField from './KeepField';
import ServerField from './ServerField';
import { signIn } from '../../services/api/account';
import { useAccountForm } from './useAccountForm';

const BLANK = { email: '', password: '' };

const SignInScreen = ({ navigation }) => {
  const { control, draft, submit, busy, problem } = useAccountForm('sign-in', signIn, signInSchema, BLANK);
  return (
    <Page narrow>
      <EmptyState
        icon="location"
        title="Welcome"
        titleKind="greeting"
        hint="Your sites and their tasks, with or without a signal."
      />
      <DepartureNotice />
      <ExpoGoNotice />
      <DraftNotice draft={draft} />
      <ServerField control={control} />
      <Field control={control} {...EMAIL_INPUT} />
      <Field control={control} {...OWN_PASSWORD_INPUT} onSubmitEditing={submit} />
      <KeepField control={control} />
      <Notice>{problem}</Notice>
      <Button title="Sign in" look="secondary" busy={busy} onPress={submit} />
      <Button title="Create an account" look="link" onPress={() => navigation.navigate('Register')} />
      <Button title="Forgot your password?" look="link" onPress={() => navigation.navigate('ResetPassword')} />
    </Page>
  );
};

export default SignInScreen;
