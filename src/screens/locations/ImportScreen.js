import { counted } from '@field-service/rules';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';
import FileExample from './import/FileExample';
import ImportPreview from './import/ImportPreview';
import ImportProgress from './import/ImportProgress';
import ImportSummary from './import/ImportSummary';
import RejectedRows from './import/RejectedRows';
import UndoImport from './import/UndoImport';
import { useImport } from './import/useImport';

const Start = ({ error }) => (
  <>
    <EmptyState
      icon="document-text"
      title="Add sites from a spreadsheet or GIS"
      hint="Choose a CSV, XLSX, GeoJSON, KML, KMZ or GPX file, or a zipped Shapefile. You can check it before anything is saved."
    />
    <FileExample />
    <Notice>{error?.message}</Notice>
  </>
);

const Result = ({ report, navigation }) => (
  <>
    <EmptyState
      icon="checkmark"
      title="Import finished"
      hint={`${counted(report.created + report.updated, 'site')} saved`}
    />
    <ImportSummary report={report} done />
    <RejectedRows rows={report.rejected} />
    {report.kept.some(({ isNew }) => isNew) && (
      <Button
        title="Choose which site fields are warnings"
        icon="warning-outline"
        look="secondary"
        onPress={() => navigation.navigate('SiteFields')}
      />
    )}
    {report.created + report.updated > 0 && (
      <UndoImport importId={report.importId} counts={report} onUndone={() => navigation.goBack()} />
    )}
  </>
);

const ImportScreen = ({ navigation }) => {
  const reachable = useRecords((state) => state.reachable);
  const flow = useImport();
  const { file, picking, saving } = flow;
  const page = { title: 'Import sites', onBack: navigation.goBack };
  if (saving.data) {
    return (
      <Page {...page} footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
        <Result report={saving.data} navigation={navigation} />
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
      <Button title="Past imports" icon="time-outline" look="link" onPress={() => navigation.navigate('PastImports')} />
    </Page>
  );
};

export default ImportScreen;
