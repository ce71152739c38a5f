import { FIGURE_KEYS } from '@field-service/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { fetchReport } from '../../services/api/reports';
import { colours } from '../../theme';
import ExportButtons from './ExportButtons';
import FigureTiles from './FigureTiles';
import { rangeText } from './filter-words';
import PerUser from './PerUser';
import RecordRows from './RecordRows';
import { paramsOf } from './records-address';
import useReportQuery from './useReportQuery';
import VisitsChart from './VisitsChart';

const Report = ({ filter, isWide }) => {
  const navigation = useNavigation();
  const mayExport = useCan('report.export');
  const { data: report, error, refetch, isFetching } = useReportQuery([filter], () => fetchReport(filter));
  if (!report && !error) return <Skeleton />;
  if (!report) {
    return (
      <>
        <EmptyState icon="cloud-offline-outline" title="The report did not load" hint={error.message}>
          <Button title="Try again" busy={isFetching} onPress={() => refetch()} />
        </EmptyState>
        {mayExport && <ExportButtons filter={filter} />}
      </>
    );
  }
  const { visitCount, taskCount, perUser, previous } = report;
  const isEmpty = visitCount + taskCount === 0;
  const hasFigures = FIGURE_KEYS.some((key) => report[key] || previous[key]);
  const open = (figure, userId = filter.userId) =>
    navigation.navigate('ReportRecords', paramsOf(figure, { ...filter, userId }));
  const comparison = <Text kind="secondary">{`Compared with ${rangeText(previous)}`}</Text>;
  const exporting = !isEmpty && mayExport && { filter, report, onExported: refetch };
  return (
    <>
      <Notice colour={colours.warning}>{error && `These figures may be out of date. ${error.message}`}</Notice>
      {exporting && isWide ? <ExportButtons {...exporting} beside={comparison} /> : hasFigures && comparison}
      {hasFigures && <FigureTiles report={report} isWide={isWide} onOpen={open} />}
      {isEmpty && (
        <EmptyState
          icon="bar-chart-outline"
          title="No visits or tasks"
          hint="Choose other dates or filters, or log a visit at a site."
        />
      )}
      {visitCount > 0 && <VisitsChart days={report.visitsPerDay} />}
      {exporting && !isWide && <ExportButtons {...exporting} />}
      {perUser?.length > 0 && <PerUser report={report} isWide={isWide} onOpen={open} />}
      {visitCount > 0 && (
        <Card title="Visit history">
          <RecordRows figure="visitCount" filter={filter} />
        </Card>
      )}
    </>
  );
};

export default Report;
