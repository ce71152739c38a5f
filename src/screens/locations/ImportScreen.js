import { counted } from '@field-service/rules';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useCan } from '../../hooks/useLocal';
import FileExample from './import/FileExample';
import ImportPreview from './import/ImportPreview';
import ImportProgress from './import/ImportProgress';
import ImportSummary from './import/ImportSummary';
import RejectedRows from './import/RejectedRows';
import { useImport } from './import/useImport';

const Start = ({ flow: { picking } }) => (
  <>
    <EmptyState
      icon="document-text"
      title="Add sites from a spreadsheet"
      hint="Choose a CSV or XLSX file. You can check it before anything is saved."
    />
    <FileExample />
    <Notice>{picking.error?.message}</Notice>
    <Button title="Choose file" icon="folder-open-outline" onPress={() => picking.mutate()} />
  </>
);

const Result = ({ report, onDone }) => (
  <>
    <EmptyState
      icon="checkmark"
      title="Import finished"
      hint={`${counted(report.created + report.updated, 'site')} saved`}
    />
    <ImportSummary report={report} done />
    <Button title="Done" onPress={onDone} />
    <RejectedRows rows={report.rejected} />
  </>
);

const ImportScreen = ({ navigation }) => {
  const allowed = useCan('location.import');
  const flow = useImport();
  const { file, saving } = flow;
  const goBack = () => navigation.goBack();
  const step = () => {
    if (!allowed) return <EmptyState icon="lock-closed" title="Ask an editor to import sites" />;
    if (saving.data) return <Result report={saving.data} onDone={goBack} />;
    if (saving.isPending) return <ImportProgress importId={saving.variables} fileName={file.name} />;
    return file ? null : <Start flow={flow} />;
  };
  const body = step();
  return (
    <Page title="Import sites" onBack={goBack} fill={!body}>
      {body ?? <ImportPreview flow={flow} />}
    </Page>
  );
};

export default ImportScreen;
