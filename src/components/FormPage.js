import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import DiscardGuard from './DiscardGuard';
import DraftNotice from './DraftNotice';
import Notice from './Notice';
import Page from './Page';

/** A page around the fields of a `useServerForm`, ending in the button that sends it. */
const FormPage = ({ title, action, look, form, children }) => {
  const navigation = useNavigation();
  return (
    <Page narrow title={title} onBack={navigation.goBack}>
      <DraftNotice draft={form.draft} />
      {children}
      <Notice>{form.problem}</Notice>
      <Button title={action} look={look} busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} onDiscard={form.draft.discard} />
    </Page>
  );
};

export default FormPage;
