import { counted, inviteListSchema } from '@field-service/rules';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';
import Field from '../../components/Field';
import FormPage from '../../components/FormPage';
import Text from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { invitePeople } from '../../services/api/invites';
import { tell } from '../../services/platform/toast';
import { readPeople } from '../../utils/invites';
import { TermsFields, USUAL_TERMS } from '../access/AccessFields';
import { refreshInvites } from './useInvites';

const pastedPeople = z.string().transform((text, context) => {
  const { people, problem } = readPeople(text);
  if (problem) context.addIssue(problem);
  return people;
});

const schema = inviteListSchema.extend({ people: pastedPeople.pipe(inviteListSchema.shape.people) });

const DRAFTING = { key: 'invite-list', title: 'People to invite', labels: { people: 'Names' } };

const outcomeOf = ({ items, created, joined }) =>
  [
    `Made ${counted(created, 'invite')}.`,
    items.length > created && `${items.length - created} had one already.`,
    joined.length > 0 && `${joined.length} had joined already.`,
  ]
    .filter(Boolean)
    .join(' ');

const TallInput = ({ style, ...props }) => <TextInput style={[style, styles.tall]} {...props} />;

const InviteListScreen = ({ navigation }) => {
  const invite = async (list) => {
    tell(outcomeOf(await invitePeople(list)));
    refreshInvites();
    navigation.popTo('Team');
  };
  const form = useServerForm(schema, { ...USUAL_TERMS, people: '' }, invite, DRAFTING);
  return (
    <FormPage title="Invite a list of people" action="Create invites" form={form}>
      <Field
        control={form.control}
        name="people"
        label="Names, one on each line"
        placeholder={'Name\nName, name@example.com'}
        multiline
        autoCorrect={false}
        Input={TallInput}
      />
      <Text kind="secondary">
        Paste them from a spreadsheet. With an e-mail address beside their name, a person only has to choose a password.
        Whoever has joined, or has this invite already, gets no second one.
      </Text>
      <TermsFields control={form.control} />
    </FormPage>
  );
};

const styles = StyleSheet.create({ tall: { height: 220 } });

export default InviteListScreen;
