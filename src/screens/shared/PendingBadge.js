import Badge from '../../components/Badge';
import { useIsPending } from '../../hooks/useLocal';
import { colours } from '../../theme';

/** Marks the record with this `id` while a change to it waits to be sent. */
const PendingBadge = ({ id }) => useIsPending(id) && <Badge title="Pending sync" colour={colours.warning} />;

export default PendingBadge;
