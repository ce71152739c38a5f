import { inviteSchema, LIMITS, nullableText } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DraftNotice from '../../components/DraftNotice';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { createInvite } from '../../services/api/invites';
import { tell } from '../../services/platform/toast';
import { TermsFields, USUAL_TERMS } from '../access/AccessFields';
import { refreshInvites } from '../invites/useInvites';

const schema = inviteSchema.extend({ name: nullableText('Name', LIMITS.name) });

const BLANK = { ...USUAL_TERMS, name: '' };
const DRAFTING = { key: 'invite', title: 'Person to invite', labels: { name: 'Name' } };

const InvitesCard = () => {
  const navigation = useNavigation();
  const create = async (invite) => {
    const { code } = await createInvite(invite).finally(refreshInvites);
    // On a small phone its row is out of sight.
    tell(`Invite ${code} is ready to share, below.`);
    setName('');
  };
  const { control, draft, submit, busy, problem } = useServerForm(schema, BLANK, create, DRAFTING);
  const { onChange: setName } = useController({ control, name: 'name' }).field;
  return (
    <Card title="Invite someone">
      <DraftNotice draft={draft} />
      <TermsFields control={control} />
      <Field control={control} name="name" label="Their name (optional)" onSubmitEditing={submit} />
      <Notice>{problem}</Notice>
      <Button title="Create invite code" busy={busy} onPress={submit} />
      <Button
        title="Invite a list of people"
        icon="list-outline"
        look="secondary"
        onPress={() => navigation.navigate('InviteList')}
      />
      <Text kind="caption" centred>
        Each invite has a link and a QR code, and works once, for up to 7 days.
      </Text>
    </Card>
  );
};

export default InvitesCard;
