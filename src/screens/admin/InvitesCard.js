import { inviteSchema, LIMITS, nullableText } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { createInvite } from '../../services/api/invites';
import { TermsFields, USUAL_TERMS } from '../access/AccessFields';
import { refreshInvites } from '../invites/useInvites';

const schema = inviteSchema.extend({ name: nullableText('Name', LIMITS.name) });

const InvitesCard = () => {
  const navigation = useNavigation();
  const { control, submit, busy, problem } = useServerForm(schema, { ...USUAL_TERMS, name: '' }, async (invite) => {
    await createInvite(invite).finally(refreshInvites);
    setName('');
  });
  const { onChange: setName } = useController({ control, name: 'name' }).field;
  return (
    <Card title="Invite someone">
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
        Each invite has a link and a QR code, and works once, for 7 days.
      </Text>
    </Card>
  );
};

export default InvitesCard;
