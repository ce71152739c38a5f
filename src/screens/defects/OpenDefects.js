import { counted, isOpenDefect, worstFirst } from '@field-service/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import { useWhere } from '../../hooks/useEvidence';
import Photos from '../photos/Photos';
import DefectCard from './DefectCard';

const [SHOWN_AT_FIRST, SHOWN_NEXT] = [3, 20];

/** A site's open defects, the worst first. The one that a task is for, its `fixedId`, is always shown, with its photos. */
const OpenDefects = ({ locationId, fixedId }) => {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const defects = useWhere('defects', 'locationId', locationId)
    .filter((defect) => isOpenDefect(defect) || defect.id === fixedId)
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
