import { counted } from '@field-service/rules';
import { ActivityIndicator } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useCan } from '../../hooks/useLocal';
import { colours } from '../../theme';
import ColumnChoices from './import/ColumnChoices';
import ImportProgress from './import/ImportProgress';
import ImportSummary from './import/ImportSummary';
import RejectedRows from './import/RejectedRows';
import SampleSites from './import/SampleSites';
import { useImport } from './import/useImport';

const Start = ({ flow: { picking } }) => (
  <EmptyState
    icon="document-text"
    title="Add sites from a spreadsheet"
    hint="Choose a CSV or XLSX file with a name, latitude and longitude for each site. You can check it before anything is saved."
  >
    <Notice>{picking.error?.message}</Notice>
    <Button title="Choose file" icon="folder-open-outline" onPress={() => picking.mutate()} />
  </EmptyState>
);

const Preview = ({ flow: { file, choices, layout, picking, preview, saving, choose, checkAgain } }) => {
  const report = preview.data;
  return (
    <>
      <Card>
        <Text kind="strong">{file.name}</Text>
        {layout?.sheet ? <Text kind="secondary">{`Sheet: ${layout.sheet}`}</Text> : null}
        <Button title="Choose another file" look="secondary" onPress={() => picking.mutate()} />
      </Card>
      <Notice>{(picking.error ?? saving.error ?? preview.error)?.message}</Notice>
      {preview.isPending && <ActivityIndicator aria-label="Reading the file" color={colours.cream} />}
      {preview.isError && preview.error.code !== 'invalid' && <Button title="Try again" onPress={checkAgain} />}
      {report && (
        <>
          <ImportSummary report={report} />
          <Button
            title="Confirm import"
            disabled={!(report.created + report.updated + report.unchanged)}
            onPress={() => saving.mutate()}
          />
        </>
      )}
      {layout && <ColumnChoices layout={layout} choices={choices} onChoose={choose} />}
      {report && <SampleSites sites={report.sample} />}
      {report && <RejectedRows rows={report.rejected} />}
    </>
  );
};

const Result = ({ report, onDone }) => (
  <>
    <EmptyState icon="checkmark" title="Import finished" hint={`${counted(report.created, 'site')} added`} />
    <ImportSummary report={report} done />
    <Button title="Done" onPress={onDone} />
    <RejectedRows rows={report.rejected} />
  </>
);

const ImportScreen = ({ navigation }) => {
  const allowed = useCan('location.import');
  const flow = useImport();
  const goBack = () => navigation.goBack();
  const step = () => {
    if (!allowed) return <EmptyState icon="lock-closed" title="Ask an editor to import sites" />;
    if (flow.saving.data) return <Result report={flow.saving.data} onDone={goBack} />;
    if (flow.saving.isPending) return <ImportProgress total={flow.preview.data.created} />;
    return flow.file ? <Preview flow={flow} /> : <Start flow={flow} />;
  };
  return (
    <Page title="Import sites" onBack={goBack}>
      {step()}
    </Page>
  );
};

export default ImportScreen;
