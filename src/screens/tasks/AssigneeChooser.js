import Chooser from '../../components/Chooser';
import { useAssignmentWarning } from '../../hooks/useAccess';
import { useRecord } from '../../hooks/useLocal';
import { useCrewNear } from '../dispatch/useCrewNear';
import CallButton from '../map/CallButton';

/**
 * Chooses a member or nobody for these `tasks`, with how much each has already. For tasks at one site, the nearest come
 * first. The user id in `except` is not offered.
 */
const AssigneeChooser = ({ tasks = [], except, ...props }) => {
  const warningFor = useAssignmentWarning();
  const siteIds = [...new Set(tasks.map(({ locationId }) => locationId))];
  const site = useRecord('locations', siteIds.length === 1 ? siteIds[0] : undefined);
  const options = useCrewNear(site)
    .filter(({ value }) => value !== except)
    .map((option) => ({
      ...option,
      warning: [option.warning, warningFor(option.value, siteIds)].filter(Boolean).join('\n'),
      action: option.member && <CallButton member={option.member} iconOnly />,
    }));
  return <Chooser {...props} options={options} />;
};

export default AssigneeChooser;
