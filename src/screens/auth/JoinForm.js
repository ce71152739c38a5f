import { useState } from 'react';
import Button from '../../components/Button';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { signOut } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT, OWN_PASSWORD_INPUT } from './inputs';
import KeepField from './KeepField';
import { useJoinForm } from './useJoinForm';

const JoinForm = ({ invite }) => {
  const user = useSession((session) => session.user);
  const [isNew, setNew] = useState(true);
  const typedWay = isNew ? 'register' : 'signIn';
  const { control, draft, submit, busy, problem } = useJoinForm(user ? 'signedIn' : typedWay, invite);
  return (
    <>
      {user ? (
        <Text kind="secondary" centred>{`You are signed in as ${user.email}.`}</Text>
      ) : (
        <>
          <DraftNotice draft={draft} />
          {isNew && <Field control={control} {...NAME_INPUT} />}
          <Field control={control} {...EMAIL_INPUT} />
          <Field control={control} {...(isNew ? NEW_PASSWORD_INPUT : OWN_PASSWORD_INPUT)} onSubmitEditing={submit} />
          <KeepField control={control} />
        </>
      )}
      <Notice>{problem}</Notice>
      <Button title={isNew || user ? 'Join' : 'Sign in and join'} look="secondary" busy={busy} onPress={submit} />
      {user ? (
        <Button title="Use another account" look="link" disabled={busy} onPress={() => signOut()} />
      ) : (
        <Button
          title={isNew ? 'I already have an account' : 'I need a new account'}
          look="link"
          onPress={() => setNew(!isNew)}
        />
      )}
    </>
  );
};

export default JoinForm;
