import { workspaceSchema } from '@field-service/rules';
import Field from '../../components/Field';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { http } from '../../services/http';
import { tell } from '../../services/toast';
import { useSession } from '../../stores/session.store';
import FormPage from '../settings/FormPage';

const WorkspaceScreen = ({ navigation }) => {
  const { name, timeZone } = useSession(({ workspace }) => workspace) ?? {};
  const form = useServerForm(workspaceSchema, { name, timeZone }, async (changes) => {
    await http.patch('/workspaces/current', changes);
    tell('Workspace saved');
    navigation.goBack();
  });
  return (
    <FormPage title="Workspace" action="Save workspace" form={form}>
      <Field control={form.control} name="name" label="Workspace name" />
      <Field control={form.control} name="timeZone" label="Time zone" autoCapitalize="none" autoCorrect={false} />
      <Text kind="secondary">Everyone sees due times and reports in this zone, such as Europe/London.</Text>
    </FormPage>
  );
};

export default WorkspaceScreen;
