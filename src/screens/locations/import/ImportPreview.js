import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Page from '../../../components/Page';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import ColumnChoices from './ColumnChoices';
import FileCard from './FileCard';
import ImportSummary from './ImportSummary';
import RejectedRows from './RejectedRows';
import SampleSites from './SampleSites';

/** Why the file cannot be confirmed, if it was read without fault. */
const obstacleIn = ({ created, updated, unchanged }) => {
  if (created + updated) return null;
  return unchanged ? 'Your sites already match this file.' : 'No row can be imported. Check the columns.';
};

const Footer = ({ flow: { picking, preview, saving, checkAgain, confirm } }) => {
  const obstacle = preview.data && obstacleIn(preview.data);
  const isWorthRetrying = preview.isError && !['invalid', 'workspace_full'].includes(preview.error.code);
  return (
    <>
      <Notice>{(picking.error ?? preview.error)?.message}</Notice>
      <Notice>{saving.error && `${saving.error.message} Sites that were saved will not be added twice.`}</Notice>
      {obstacle ? (
        <Text kind="secondary" centred>
          {obstacle}
        </Text>
      ) : null}
      {preview.isPending && <Button title="Reading the file…" look="secondary" busy />}
      {isWorthRetrying && <Button title="Try again" onPress={checkAgain} />}
      {preview.data && <Button title="Confirm import" disabled={Boolean(obstacle)} onPress={confirm} />}
    </>
  );
};

/** What the file would do. The last report stays while a choice is checked, so that the page does not jump. */
const ImportPreview = ({ flow, ...page }) => {
  const { file, choices, reading, picking, preview, choose } = flow;
  const hasReport = Boolean(reading.sample);
  return (
    <Page {...page} footer={<Footer flow={flow} />}>
      <FileCard {...{ reading, choices }} name={file.name} onChoose={choose} onReplace={() => picking.mutate()} />
      {hasReport && <ImportSummary report={reading} />}
      {reading.headers ? (
        <ColumnChoices reading={reading} choices={choices} onChoose={choose} />
      ) : (
        preview.isPending && <Skeleton />
      )}
      {hasReport && <SampleSites sites={reading.sample} />}
      {hasReport && <RejectedRows rows={reading.rejected} />}
    </Page>
  );
};

export default ImportPreview;
