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
import { shareSiteRecord } from '../../services/api/evidence';

const SiteRecordDialog = ({ site, onClose }) => {
  const zone = useZone();
  const today = dayOf(useNow(), zone);
  const [range, setRange] = useState({ from: inZone(today, zone).minus({ years: 1 }).toISODate(), to: today });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => shareSiteRecord(site, range),
    onSuccess: onClose,
  });
  const problem = reportFilterSchema.safeParse(range).error?.issues[0].message;
  const dayInput = (end, label) => (
    <Labelled label={label}>
      <DayInput label={label} value={range[end]} onChange={(day) => setRange({ ...range, [end]: day })} />
    </Labelled>
  );
  return (
    <Dialog title="Site record" onClose={onClose}>
      <Text kind="secondary">
        {`One PDF of the tasks, answers, photos, visits and defects at ${site.name}. It needs a connection.`}
      </Text>
      {dayInput('from', 'From')}
      {dayInput('to', 'To')}
      <Notice>{problem ?? error?.message}</Notice>
      <Button title="Export PDF" busy={isPending} disabled={Boolean(problem)} onPress={() => mutate()} />
    </Dialog>
  );
};

export default SiteRecordDialog;
