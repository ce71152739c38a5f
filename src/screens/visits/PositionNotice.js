import { distanceM, FAR_M } from '@field-service/rules';
import Notice from '../../components/Notice';
import { colours } from '../../theme';
import { formatDistance } from '../../utils/format';

const describe = (fix, site) => {
  if (fix === undefined) return [colours.pending, 'Finding your position…'];
  if (!fix) return [colours.warning, 'No precise position is available, so this visit will be saved as unverified.'];
  const metres = distanceM(fix, site);
  const away = `You are ${formatDistance(metres)} from this site`;
  if (metres > FAR_M)
    return [colours.warning, `${away}, more than ${formatDistance(FAR_M)}. You can still save the visit.`];
  return metres <= site.radiusM
    ? [colours.completed, `${away}, inside its radius.`]
    : [colours.pending, `${away}, outside its radius.`];
};

const PositionNotice = ({ fix, site }) => {
  const [colour, sentence] = describe(fix, site);
  return <Notice colour={colour}>{sentence}</Notice>;
};

export default PositionNotice;
