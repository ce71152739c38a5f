import { counted, formatCount } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import Text from '../../../components/Text';
import { http } from '../../../services/http';
import { colours, radii } from '../../../theme';

const POLL_MS = 400;

/** How many sites the server has saved. It has no figure until it has the whole file and has read it. */
const ImportProgress = ({ importId, fileName }) => {
  const { data } = useQuery({
    queryKey: ['import', importId],
    queryFn: async () => (await http.get(`/imports/${importId}`)).data,
    refetchInterval: POLL_MS,
  });
  const percent = data?.total ? Math.floor((100 * data.saved) / data.total) : 0;
  return (
    <EmptyState icon="cloud-upload" title="Importing" hint={fileName}>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text kind="strong" centred>
        {data ? `${formatCount(data.saved)} of ${counted(data.total, 'site')} saved` : 'Sending the file…'}
      </Text>
      <Text kind="caption" centred>
        If this is cut short, import the file again. No site is added twice.
      </Text>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.badge, backgroundColor: colours.controlEdge, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: colours.cream },
});

export default ImportProgress;
