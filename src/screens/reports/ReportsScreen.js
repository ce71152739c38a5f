import { inZone, nowInstant } from '@field-service/rules';
import { useState } from 'react';
import Page from '../../components/Page';
import { useZone } from '../../hooks/useLocal';
import Report from './Report';
import ReportFilters from './ReportFilters';

const rangeOf = (unit, zone) => {
  const now = inZone(nowInstant(), zone);
  return { from: now.startOf(unit).toISODate(), to: now.endOf(unit).toISODate() };
};

const ReportsScreen = () => {
  const zone = useZone();
  const quickRanges = { 'This week': rangeOf('week', zone), 'This month': rangeOf('month', zone) };
  const [filter, setFilter] = useState(quickRanges['This week']);
  return (
    <Page title="Reports" tab>
      <ReportFilters
        filter={filter}
        quickRanges={quickRanges}
        onChange={(change) => setFilter((current) => ({ ...current, ...change }))}
      />
      <Report key={JSON.stringify(filter)} filter={filter} />
    </Page>
  );
};

export default ReportsScreen;
