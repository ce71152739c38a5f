import { ROLE_LABELS } from '@field-service/rules';
import ChipField from '../../components/ChipField';
import Text from '../../components/Text';

const SUMMARIES = {
  viewer: 'Sees sites, works on their own tasks and logs visits.',
  editor: 'Also adds and edits sites, assigns tasks and sees everyone’s work.',
  admin: 'Also manages the team and regions, and deletes sites.',
};

const CHOICES = Object.keys(SUMMARIES).map((value) => ({ value, title: ROLE_LABELS[value] }));

const RolePicker = (props) => (
  <ChipField choices={CHOICES} {...props}>
    <Text kind="secondary">{SUMMARIES[props.value]}</Text>
  </ChipField>
);

export default RolePicker;
