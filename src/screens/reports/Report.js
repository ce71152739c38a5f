import { formatCount, formatMinutes } from '@field-service/rules';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import StatTile from '../../components/StatTile';
import { useCan } from '../../hooks/useLocal';
import { fetchReport } from '../../services/api/reports';
import { colours } from '../../theme';
import ExportButtons from './ExportButtons';
import PerUserTable from './PerUserTable';
import useReportQuery from './useReportQuery';
import VisitHistory from './VisitHistory';
import VisitsChart from './VisitsChart';

const Report = ({ filter }) => {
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
  const { visitCount, taskCount, tasksCompleted, averageCompletionMin, overdue, perUser } = report;
  const isEmpty = visitCount + taskCount === 0;
  return (
    <>
      <Notice colour={colours.warning}>{error && `These figures may be out of date. ${error.message}`}</Notice>
      <Row>
        <StatTile label="Visits" figure={formatCount(visitCount)} />
        <StatTile label="Tasks" figure={formatCount(taskCount)} />
      </Row>
      <Row>
        <StatTile label="Tasks completed" figure={formatCount(tasksCompleted)} />
        <StatTile label="Overdue now" figure={formatCount(overdue)} colour={overdue ? colours.danger : undefined} />
      </Row>
      <Row>
        <StatTile label="Average completion time" figure={formatMinutes(averageCompletionMin)} />
      </Row>
      {isEmpty && (
        <EmptyState
          icon="bar-chart-outline"
          title="No visits or tasks"
          hint="Choose other dates or filters, or log a visit at a site."
        />
      )}
      {!isEmpty && <VisitsChart days={report.visitsPerDay} />}
      {!isEmpty && mayExport && <ExportButtons filter={filter} report={report} onExported={refetch} />}
      {perUser?.length > 0 && <PerUserTable users={perUser} />}
      {visitCount > 0 && <VisitHistory filter={filter} total={visitCount} />}
    </>
  );
};

export default Report;
