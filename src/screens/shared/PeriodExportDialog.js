import { dayOf, inZone, reportFilterSchema } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import DayInput from '../../components/DayInput';
import Dialog from '../../components/Dialog';
import Labelled from '../../components/Labelled';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useNow, useZone } from '../../hooks/useLocal';

/** Asks for a period, at first the last year, and calls `share({from, to})`. `about` says what the file holds. */
const PeriodExportDialog = ({ title, about, action, share, onClose }) => {
  const zone = useZone();
  const today = dayOf(useNow(), zone);
  const [range, setRange] = useState({ from: inZone(today, zone).minus({ years: 1 }).toISODate(), to: today });
  const { mutate, isPending, error } = useMutation({ mutationFn: () => share(range), onSuccess: onClose });
  const problem = reportFilterSchema.safeParse(range).error?.issues[0].message;
  const dayInput = (end, label) => (
    <Labelled label={label}>
      <DayInput label={label} value={range[end]} onChange={(day) => setRange({ ...range, [end]: day })} />
    </Labelled>
  );
  return (
    <Dialog title={title} onClose={onClose}>
      <Text kind="secondary">{`${about} It needs a connection.`}</Text>
      {dayInput('from', 'From')}
      {dayInput('to', 'To')}
      <Notice>{problem ?? error?.message}</Notice>
      <Button title={action} busy={isPending} disabled={Boolean(problem)} onPress={() => mutate()} />
    </Dialog>
  );
};

export default PeriodExportDialog;
