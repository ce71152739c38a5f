import { counted, formatCount } from '@field-service/rules';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { colours } from '../../../theme';

const NAMES_SHOWN = 12;

const listed = (names) =>
  names.slice(0, NAMES_SHOWN).join(', ') +
  (names.length > NAMES_SHOWN ? ` and ${formatCount(names.length - NAMES_SHOWN)} more` : '');

/** What an import would do or, with `done`, what it did. */
const ImportSummary = ({ report, done }) => {
  const { created, updated, unchanged, held, rejected, newRegions, unknownRegions, warnings } = report;
  return (
    <>
      <Row>
        <StatTile figure={formatCount(created)} label={done ? 'Added' : 'To add'} colour={colours.completed} />
        <StatTile figure={formatCount(updated)} label={done ? 'Updated' : 'To update'} colour={colours.active} />
      </Row>
      <Row>
        <StatTile figure={formatCount(unchanged)} label="Unchanged" />
        {held.length > 0 && <StatTile figure={formatCount(held.length)} label="Held" colour={colours.warning} />}
        <StatTile
          figure={formatCount(rejected.length)}
          label="Rejected"
          colour={rejected.length ? colours.danger : undefined}
        />
      </Row>
      {!done &&
        warnings.map((warning) => (
          <Notice key={warning} colour={colours.warning}>
            {warning}
          </Notice>
        ))}
      {newRegions.length > 0 && (
        <Text kind="secondary">{`${counted(newRegions.length, 'new region')}: ${listed(newRegions)}.`}</Text>
      )}
      {unknownRegions.length > 0 && (
        <Notice colour={colours.warning}>
          {`Only an admin can add regions, so these are left blank: ${listed(unknownRegions)}.`}
        </Notice>
      )}
    </>
  );
};

export default ImportSummary;
