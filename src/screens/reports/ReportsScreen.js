import { INVALID_DATE, inZone, reportFilterSchema } from '@field-service/rules';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { isDeskNow } from '../../hooks/useDesk';
import { useCan, useNow, useRecord, useZone } from '../../hooks/useLocal';
import { sizes, surfaces } from '../../theme';
import Report from './Report';
import ReportFilters from './ReportFilters';

const WIDEST = 1500;

const ReportsScreen = () => {
  // By the page's own width, which a panel takes from.
  const [isWide, setIsWide] = useState(isDeskNow);
  const now = inZone(useNow(), useZone());
  const rangeOf = (unit, day = now) => ({ from: day.startOf(unit).toISODate(), to: day.endOf(unit).toISODate() });
  const quickRanges = {
    'This week': rangeOf('week'),
    'This month': rangeOf('month'),
    'Last month': rangeOf('month', now.minus({ months: 1 })),
  };
  const [chosen, setChosen] = useState(quickRanges['This week']);
  // A choice that is no longer on offer must not go on narrowing the report unseen.
  const region = useRecord('regions', chosen.regionId);
  const site = useRecord('locations', chosen.locationId);
  const filter = {
    ...chosen,
    regionId: region && !region.deleted ? region.id : undefined,
    locationId: site?.id,
    userId: useCan('report.perUser') ? chosen.userId : undefined,
  };
  const problem = reportFilterSchema.safeParse(filter).error?.issues[0].message;
  return (
    <Page title="Reports" tab fill width={isWide ? WIDEST : undefined}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[surfaces.content, isWide && styles.wide]}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setIsWide(layout.width > sizes.column)}
      >
        <ReportFilters
          filter={filter}
          quickRanges={quickRanges}
          isWide={isWide}
          onChange={(change) => setChosen((current) => ({ ...current, ...change }))}
        />
        {problem ? (
          <Notice>
            {[filter.from, filter.to].includes(INVALID_DATE) ? 'Correct the date to see the report.' : problem}
          </Notice>
        ) : (
          <Report key={JSON.stringify(filter)} filter={filter} isWide={isWide} />
        )}
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({ wide: { maxWidth: WIDEST } });

export default ReportsScreen;
