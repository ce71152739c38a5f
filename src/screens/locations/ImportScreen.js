import { counted } from '@field-service/rules';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useCan } from '../../hooks/useLocal';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import Unavailable, { NOT_ALLOWED } from '../shared/Unavailable';
import FileExample from './import/FileExample';
import ImportPreview from './import/ImportPreview';
import ImportProgress from './import/ImportProgress';
import ImportSummary from './import/ImportSummary';
import RejectedRows from './import/RejectedRows';
import { useImport } from './import/useImport';

const Start = ({ error }) => (
  <>
    <EmptyState
      icon="document-text"
      title="Add sites from a spreadsheet"
      hint="Choose a CSV or XLSX file. You can check it before anything is saved."
    />
    <FileExample />
    <Notice>{error?.message}</Notice>
  </>
);

const Result = ({ report }) => (
  <>
    <EmptyState
      icon="checkmark"
      title="Import finished"
      hint={`${counted(report.created + report.updated, 'site')} saved`}
    />
    <ImportSummary report={report} done />

    <RejectedRows rows={report.rejected} />
  </>
);

const ImportScreen = ({ navigation }) => {
  const allowed = useCan('location.import');
  const reachable = useRecords((state) => state.reachable);
  const flow = useImport();
  const { file, picking, saving } = flow;
  const page = { title: 'Import sites', onBack: navigation.goBack };
  if (!allowed) return <Unavailable {...page} reason={NOT_ALLOWED} />;
  if (saving.data) {
    return (
      <Page {...page} footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
        <Result report={saving.data} />
      </Page>
    );
  }
  if (saving.isPending) {
    return (
      <Page {...page}>
        <ImportProgress importId={saving.variables} fileName={file.name} />
      </Page>
    );
  }
  if (file) return <ImportPreview {...page} flow={flow} />;
  return (
    <Page {...page} footer={<Button title="Choose file" icon="folder-open-outline" onPress={() => picking.mutate()} />}>
      <Notice colour={colours.warning}>{!reachable && 'Importing needs a connection.'}</Notice>
      <Start error={picking.error} />
    </Page>
  );
};

export default ImportScreen;
