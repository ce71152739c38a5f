import { apiKeySchema } from '@field-service/rules';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { createApiKey } from '../../services/api/api-keys';

const BLANK = { name: '', readOnly: true };
const DRAFTING = { key: 'api-key', title: 'Name of a new API key', labels: { name: 'Name' } };

const NewKeyCard = ({ onIssued }) => {
  const create = async (terms) => onIssued(await createApiKey(terms));
  const { control, draft, submit, busy, problem } = useServerForm(apiKeySchema, BLANK, create, DRAFTING);
  const { value: readOnly, onChange: setReadOnly } = useController({ control, name: 'readOnly' }).field;
  return (
    <Card title="Let another system in">
      <Text kind="secondary">
        Give each system its own key, such as an alarm panel, QGIS or Power BI. History shows the key’s name beside what
        it does.
      </Text>
      <DraftNotice draft={draft} />
      <Field control={control} name="name" label="Name of the system" onSubmitEditing={submit} />
      <SwitchRow label="Read-only" icon="eye-outline" selected={readOnly} onPress={() => setReadOnly(!readOnly)} />
      <Text kind="caption">
        {readOnly
          ? 'It can read and export all that an editor can, at every site, and change nothing.'
          : 'It can read and change all that an editor can, at every site. It cannot manage the team.'}
      </Text>
      <Notice>{problem}</Notice>
      <Button title="Create key" busy={busy} onPress={submit} />
    </Card>
  );
};

export default NewKeyCard;
