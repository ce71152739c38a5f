import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { ROLE_LABELS } from '../../utils/format';

const SUMMARIES = {
  viewer: 'Sees every site, works on their own tasks and logs visits.',
  editor: 'Also adds and edits sites, assigns tasks and sees everyone’s work.',
  admin: 'Also manages the team and regions, and deletes sites.',
};

const RolePicker = ({ value, onChange }) => (
  <>
    <Row wrap>
      {Object.keys(SUMMARIES).map((role) => (
        <Chip key={role} title={ROLE_LABELS[role]} selected={role === value} onPress={() => onChange(role)} />
      ))}
    </Row>
    <Text kind="secondary">{SUMMARIES[value]}</Text>
  </>
);

export default RolePicker;
