import { counted, formatCount } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import EmptyState from '../../../components/EmptyState';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { fetchImportProgress } from '../../../services/api/imports';

const POLL_MS = 400;

/** How many sites the server has saved. It has no figure until it has the whole file and has read it. */
const ImportProgress = ({ importId, fileName }) => {
  const { data } = useQuery({
    queryKey: ['import', importId],
    queryFn: () => fetchImportProgress(importId),
    refetchInterval: POLL_MS,
  });
  const percent = data?.total ? Math.floor((100 * data.saved) / data.total) : 0;
  return (
    <EmptyState icon="cloud-upload" title="Importing" hint={fileName}>
      <ProgressBar label="Import progress" percent={percent} />
      <Text kind="strong" centred>
        {data ? `${formatCount(data.saved)} of ${counted(data.total, 'site')} saved` : 'Sending the file…'}
      </Text>
      <Text kind="caption" centred>
        If this is cut short, import the file again. No site is added twice.
      </Text>
    </EmptyState>
  );
};

export default ImportProgress;
