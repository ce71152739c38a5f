import Button from '../../../components/Button';
import DiscardGuard from '../../../components/DiscardGuard';
import Notice from '../../../components/Notice';
import Page from '../../../components/Page';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import ColumnChoices from './ColumnChoices';
import FileCard from './FileCard';
import HeldRows from './HeldRows';
import ImportEffects from './ImportEffects';
import ImportSummary from './ImportSummary';
import KeptColumns from './KeptColumns';
import Question from './Question';
import ReadingChoices from './ReadingChoices';
import RejectedRows from './RejectedRows';
import SampleSites from './SampleSites';

const FAULTS_OF_FILE = ['invalid', 'workspace_full', 'too_many_site_fields'];

/** Why the file cannot be confirmed, if it was read without fault. */
const obstacleIn = ({ created, updated, unchanged, held }) => {
  if (created + updated) return null;
  if (held.length) return 'Nothing changes unless you tick a held row.';
  return unchanged ? 'This file has nothing new for your sites.' : 'No row can be imported. Check the columns.';
};

/** The report, with the held rows that are ticked counted as updates. */
const withTicked = (report, ticks) => {
  const held = report.held.filter(({ row }) => !ticks.has(row));
  return { ...report, held, updated: report.updated + report.held.length - held.length };
};

const Footer = ({ flow: { reading, ticks, picking, preview, saving, choose, checkAgain, confirm } }) => {
  if (preview.isPending) return <Button title="Reading the file…" look="secondary" busy />;
  if (reading.questions?.length && (!preview.error || preview.error.code === 'invalid')) {
    return <Question question={reading.questions[0]} onChoose={choose} />;
  }
  const obstacle = preview.data && obstacleIn(withTicked(preview.data, ticks));
  const isWorthRetrying = preview.isError && !FAULTS_OF_FILE.includes(preview.error.code);
  return (
    <>
      <Notice>{(picking.error ?? preview.error)?.message}</Notice>
      <Notice>{saving.error && `${saving.error.message} Sites that were saved will not be added twice.`}</Notice>
      {obstacle ? (
        <Text kind="secondary" centred>
          {obstacle}
        </Text>
      ) : null}
      {isWorthRetrying && <Button title="Try again" onPress={checkAgain} />}
      {preview.data && <Button title="Confirm import" disabled={Boolean(obstacle)} onPress={confirm} />}
    </>
  );
};

/** What the file would do. The last report stays while a choice is checked, so that the page does not jump. */
const ImportPreview = ({ flow, ...page }) => {
  const { file, choices, reading, ticks, picking, preview, choose } = flow;
  const hasReport = Boolean(reading.sample);
  // A draft could not hold the file, so leaving asks instead.
  const hasChosen = Object.keys(choices).length > 0 || ticks.isChanged;
  const choosing = { reading, choices, onChoose: choose };
  return (
    <Page {...page} footer={<Footer flow={flow} />}>
      <FileCard name={file.name} onReplace={() => picking.mutate()}>
        <ReadingChoices {...choosing} />
      </FileCard>
      {hasReport && <ImportSummary report={withTicked(reading, ticks)} />}
      {hasReport && <HeldRows rows={reading.held} ticks={ticks} />}
      {reading.columns ? (
        <>
          <ColumnChoices {...choosing} />
          <KeptColumns {...choosing} />
        </>
      ) : (
        preview.isPending && <Skeleton />
      )}
      {hasReport && <ImportEffects report={reading} />}
      {hasReport && <SampleSites sites={reading.sample} />}
      {hasReport && <RejectedRows rows={reading.rejected} />}
      <DiscardGuard
        unsaved={hasChosen}
        title="Discard this import?"
        message="Your choices for this file will be lost."
      />
    </Page>
  );
};

export default ImportPreview;
