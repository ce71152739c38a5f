import { counted, isOpenDefect, worstFirst } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import { useWhere } from '../../hooks/useEvidence';
import { useMe } from '../../hooks/useLocal';
import Photos from '../photos/Photos';
import DefectCard from './DefectCard';

const [SHOWN_AT_FIRST, SHOWN_NEXT] = [3, 20];

/** A site's open defects, the worst first. The one that a task is for, its `fixedId`, is always shown, with its photos. */
const OpenDefects = ({ locationId, fixedId, isAnswering }) => {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const here = useWhere('defects', 'locationId', locationId);
  const [atOpening] = useState(here);
  const userId = useMe()?.userId;
  // One that the user has just opened by failing a check would push that check away from under their thumb.
  const isJustFound = ({ id, checkId, createdBy }) =>
    isAnswering && checkId && createdBy === userId && !atOpening.some((earlier) => earlier.id === id);
  const defects = here
    .filter((defect) => (isOpenDefect(defect) && !isJustFound(defect)) || defect.id === fixedId)
    .sort(worstFirst);
  const shown = defects.filter(({ id }, place) => place < count || id === fixedId);
  const hidden = defects.length - shown.length;
  return (
    <>
      {shown.map((defect) => (
        <DefectCard key={defect.id} defect={defect}>
          {defect.id === fixedId && <Photos target={{ defectId: fixedId }} name="the defect" compact />}
        </DefectCard>
      ))}
      {hidden > 0 && (
        <Button
          title={counted(hidden, 'more open defect')}
          icon="chevron-down"
          look="link"
          onPress={() => setCount(count + SHOWN_NEXT)}
        />
      )}
    </>
  );
};

export default OpenDefects;
