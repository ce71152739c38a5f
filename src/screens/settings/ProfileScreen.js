import { registerSchema } from '@field-service/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import { useMe } from '../../hooks/useLocal';
import { useServerForm } from '../../hooks/useServerForm';
import { updateAccount } from '../../services/api/account';
import { tell } from '../../services/platform/toast';

const DRAFTING = {
  key: 'profile',
  title: 'Your profile',
  labels: { name: 'Name', phone: 'Phone', email: 'E-mail' },
};

const ProfileScreen = ({ navigation }) => {
  const [me] = useState(useMe());
  const isNewEmail = (typed) => typed.trim().toLowerCase() !== me.email;
  const schema = registerSchema
    .extend({ password: z.string() })
    .refine(({ email, password }) => password || !isNewEmail(email), {
      path: ['password'],
      error: 'Enter your password to change your e-mail.',
    });
  const save = async ({ email, password }, { name, phone }) => {
    await updateAccount({ name, phone, ...(isNewEmail(email) && { email, password }) });
    tell(isNewEmail(email) ? `Profile saved. From now on, sign in as ${email}.` : 'Profile saved');
    navigation.goBack();
  };
  const form = useServerForm(
    schema,
    { name: me.name, phone: me.phone ?? '', email: me.email, password: '' },
    save,
    DRAFTING,
  );
  const field = { control: form.control, onSubmitEditing: form.submit };
  const asksPassword = isNewEmail(useWatch({ control: form.control, name: 'email' }));
  return (
    <FormPage title="Your profile" action="Save profile" form={form}>
      <Field {...field} name="name" label="Name" autoComplete="name" />
      <Field {...field} name="phone" label="Phone (optional)" inputMode="tel" autoComplete="tel" />
      <Field {...field} name="email" label="E-mail" inputMode="email" autoCapitalize="none" autoCorrect={false} />
      {asksPassword && (
        <Field {...field} name="password" label="Current password" secret autoComplete="current-password" />
      )}
    </FormPage>
  );
};

export default ProfileScreen;
