import { joinSchema, workspaceSchema } from '@field-service/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { NO_DRAFT } from '../../hooks/useDraft';
import { useServerForm } from '../../hooks/useServerForm';
import { createWorkspace, joinWorkspace } from '../../services/api/workspace';
import { admit, signOut } from '../../services/session/session';
import { useSession } from '../../stores/session.store';
import DepartureNotice from '../shared/DepartureNotice';
import { visitorDrafting } from './visitor-drafting';

const Choice = ({ title, hint, action, form, ...field }) => (
  <Card title={title}>
    <Text kind="secondary">{hint}</Text>
    <DraftNotice draft={form.draft} />
    <Field control={form.control} onSubmitEditing={form.submit} {...field} />
    <Notice>{form.problem}</Notice>
    <Button title={action} busy={form.busy} onPress={form.submit} />
  </Card>
);

const WorkspaceSetupScreen = ({ navigation }) => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const start = ({ name }) => admit(() => createWorkspace({ name, timeZone }));
  const create = useServerForm(workspaceSchema, { name: '' }, start, visitorDrafting('new-workspace'));
  const join = useServerForm(joinSchema, { code: '' }, (body) => admit(() => joinWorkspace(body)), NO_DRAFT);
  // Until an admin removes them, their account still belongs to that workspace.
  const isFree = useSession(({ departure }) => departure?.reason !== 'access_ended');
  return (
    <Page narrow title="Your workspace">
      <DepartureNotice />
      {isFree && (
        <>
          <Choice
            title="Start a new one"
            hint="You become its admin, and can invite your crew."
            action="Create workspace"
            form={create}
            name="name"
            label="Workspace name"
          />
          <Choice
            title="Join your crew"
            hint="Ask your admin for a 6-character invite code."
            action="Join with code"
            form={join}
            name="code"
            label="Invite code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <Button title="Sign out" look="link" onPress={signOut} />
      <Button title="Delete my account" look="link" onPress={() => navigation.navigate('DeleteAccount')} />
    </Page>
  );
};

export default WorkspaceSetupScreen;
