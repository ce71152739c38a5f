import { truncationNotice } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { shareReport } from '../../services/api/reports';
import { useRecords } from '../../stores/records.store';
import { colours, sizes } from '../../theme';
import { useFilterChoices } from './filter-words';

const TITLES = { xlsx: 'Export Excel', pdf: 'Export PDF' };

/** The two buttons fill their line, unless something stands `beside` them. */
const ExportButtons = ({ filter, report, beside, onExported }) => {
  const choices = useFilterChoices(filter);
  const reachable = useRecords((state) => state.reachable);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (format) => shareReport(filter, choices, format),
    onSuccess: () => void onExported?.(),
  });
  return (
    <>
      <Row>
        {beside && <View style={styles.fill}>{beside}</View>}
        {Object.entries(TITLES).map(([format, title]) => (
          <Button
            key={format}
            title={title}
            look="secondary"
            busy={isPending && variables === format}
            disabled={!reachable || isPending}
            onPress={() => mutate(format)}
            style={beside ? styles.compact : styles.fill}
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

const styles = StyleSheet.create({ fill: { flex: 1 }, compact: { minHeight: sizes.target } });

export default ExportButtons;
