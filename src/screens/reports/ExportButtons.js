import { truncationNotice } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { shareReport } from '../../services/api/reports';
import { useRecords } from '../../stores/records.store';
import { colours } from '../../theme';

const TITLES = { xlsx: 'Export Excel', pdf: 'Export PDF' };

const ExportButtons = ({ filter, report, onExported }) => {
  const reachable = useRecords((state) => state.reachable);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (format) => shareReport(filter, format),
    onSuccess: () => void onExported?.(),
  });
  return (
    <>
      <Row>
        {Object.entries(TITLES).map(([format, title]) => (
          <Button
            key={format}
            title={title}
            look="secondary"
            busy={isPending && variables === format}
            disabled={!reachable || isPending}
            onPress={() => mutate(format)}
            style={styles.button}
          />
        ))}
      </Row>
      <Notice colour={colours.warning}>
        {reachable ? report && truncationNotice(report) : 'Exports need a connection.'}
      </Notice>
      <Notice>{reachable && error?.message}</Notice>
    </>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });

export default ExportButtons;
