import { profileSchema } from '@field-service/rules';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import { useMe } from '../../hooks/useLocal';
import { useServerForm } from '../../hooks/useServerForm';
import { updateAccount } from '../../services/api/account';
import { tell } from '../../services/platform/toast';

const ProfileScreen = ({ navigation }) => {
  const me = useMe();
  const form = useServerForm(profileSchema, { name: me?.name, phone: me?.phone ?? '' }, async (profile) => {
    await updateAccount(profile);
    tell('Profile saved');
    navigation.goBack();
  });
  return (
    <FormPage title="Your profile" action="Save profile" form={form}>
      <Field control={form.control} name="name" label="Name" autoComplete="name" />
      <Field
        control={form.control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
};

export default ProfileScreen;
