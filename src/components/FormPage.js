import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import DiscardGuard from './DiscardGuard';
import Notice from './Notice';
import Page from './Page';

/** A page around the fields of a `useServerForm`, ending in the button that sends it. */
const FormPage = ({ title, action, look, form, children }) => {
  const navigation = useNavigation();
  return (
    <Page narrow title={title} onBack={navigation.goBack}>
      {children}
      <Notice>{form.problem}</Notice>
      <Button title={action} look={look} busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </Page>
  );
};

export default FormPage;
