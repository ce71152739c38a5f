import { INVALID_DATE, inZone, reportFilterSchema } from '@field-service/rules';
import { useState } from 'react';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useCan, useNow, useRecord, useZone } from '../../hooks/useLocal';
import Report from './Report';
import ReportFilters from './ReportFilters';

const ReportsScreen = () => {
  const now = inZone(useNow(), useZone());
  const rangeOf = (unit) => ({ from: now.startOf(unit).toISODate(), to: now.endOf(unit).toISODate() });
  const quickRanges = { 'This week': rangeOf('week'), 'This month': rangeOf('month') };
  const [chosen, setChosen] = useState(quickRanges['This week']);
  // A choice that is no longer on offer must not go on narrowing the report unseen.
  const region = useRecord('regions', chosen.regionId);
  const filter = {
    ...chosen,
    regionId: region && !region.deleted ? region.id : undefined,
    userId: useCan('report.perUser') ? chosen.userId : undefined,
  };
  const problem = reportFilterSchema.safeParse(filter).error?.issues[0].message;
  return (
    <Page title="Reports" tab>
      <ReportFilters
        filter={filter}
        quickRanges={quickRanges}
        onChange={(change) => setChosen((current) => ({ ...current, ...change }))}
      />
      {problem ? (
        <Notice>
          {[filter.from, filter.to].includes(INVALID_DATE) ? 'Correct the date to see the report.' : problem}
        </Notice>
      ) : (
        <Report key={JSON.stringify(filter)} filter={filter} />
      )}
    </Page>
  );
};

export default ReportsScreen;
