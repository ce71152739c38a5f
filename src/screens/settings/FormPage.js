import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Page from '../../components/Page';

/** A page around the fields of a `useServerForm`, ending in the button that sends it. */
const FormPage = ({ title, action, look, form, children }) => {
  const navigation = useNavigation();
  return (
    <Page title={title} onBack={navigation.goBack}>
      {children}
      <Notice>{form.problem}</Notice>
      <Button title={action} look={look} busy={form.busy} onPress={form.submit} />
    </Page>
  );
};

export default FormPage;
