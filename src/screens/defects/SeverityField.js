import { SEVERITIES, SEVERITY_LABELS } from '@field-service/rules';
import ChipField from '../../components/ChipField';

export const SEEN_BY_ALL = 'Everyone who works at this site will see it, with its photos.';

const CHOICES = SEVERITIES.map((value) => ({ value, title: SEVERITY_LABELS[value] }));

const SeverityField = (props) => <ChipField label="Severity" choices={CHOICES} {...props} />;

export default SeverityField;
