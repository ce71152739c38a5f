import Text from '../../components/Text';
import { useChoices, useMe, useZone } from '../../hooks/useLocal';
import { formatDate } from '../../utils/format';

/** Tells a member of their own limits, if they have any. */
const OwnLimits = () => {
  const { regionIds, accessUntil } = useMe() ?? {};
  const names = useChoices('regions').map(({ name }) => name);
  const zone = useZone();
  const scope = names.length
    ? `You see the sites of ${names.join(', ')}, and any other while you have an open task there.`
    : 'You see a site while you have an open task there.';
  const sentences = [regionIds && scope, accessUntil && `Your last day is ${formatDate(accessUntil, zone)}.`];
  return sentences.some(Boolean) && <Text kind="secondary">{sentences.filter(Boolean).join(' ')}</Text>;
};

export default OwnLimits;
