import Notice from '../../components/Notice';
import { useAssignmentWarning } from '../../hooks/useAccess';
import { colours } from '../../theme';

/** Says so if work at these sites would show a limited member more of them, or if their last day has passed. */
const AssignmentWarning = ({ userId, siteIds }) => (
  <Notice colour={colours.warning}>{useAssignmentWarning()(userId, siteIds)}</Notice>
);

export default AssignmentWarning;
