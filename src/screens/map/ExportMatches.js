import { sitesIn } from '../../utils/sites/site-tree';
import ExportSitesButton from '../locations/ExportSitesButton';

/** Exports the `matches` of the filters' `test`, or with no test every site. */
const ExportMatches = ({ matches, test }) => (
  <ExportSitesButton
    count={matches?.count ?? 0}
    getIds={test ? () => sitesIn(matches).map(({ id }) => id) : undefined}
  />
);

export default ExportMatches;
