import { counted, formatCount } from '@field-service/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../../components/Button';
import Confirm from '../../../components/Confirm';
import Notice from '../../../components/Notice';
import { undoImport } from '../../../services/api/imports';
import { tell } from '../../../services/platform/toast';

export const undoSummaryOf = ({ undone, kept }) =>
  `${counted(undone, 'site')} taken back${kept ? `, ${formatCount(kept)} kept as changed or used since` : ''}`;

const consequencesOf = ({ created, updated }) =>
  [
    created && `The ${counted(created, 'site')} that it added will be deleted.`,
    updated && `The ${counted(updated, 'site')} that it updated will be as before.`,
    'Whatever was edited or given tasks since is left alone.',
  ]
    .filter(Boolean)
    .join(' ');

/** Undoes an import after asking. `counts` says how many sites it `created` and `updated`. */
const UndoImport = ({ importId, counts, onUndone }) => {
  const queries = useQueryClient();
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => undoImport(importId),
    onSuccess: (result) => {
      tell(undoSummaryOf(result));
      return queries.invalidateQueries({ queryKey: ['imports'] });
    },
  });
  const undo = () => {
    setAsking(false);
    mutate(undefined, { onSuccess: onUndone });
  };
  return (
    <>
      <Notice>{error?.message}</Notice>
      <Button
        title="Undo this import"
        icon="arrow-undo-outline"
        look="secondary"
        busy={isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title="Undo this import?"
          message={consequencesOf(counts)}
          action="Undo import"
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default UndoImport;
