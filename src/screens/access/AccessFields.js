import { mayBeLimited, NO_LIMITS } from '@field-service/rules';
import { useState } from 'react';
import MenuRow from '../../components/MenuRow';
import { useInput } from '../../hooks/useInput';
import RolePicker from '../admin/RolePicker';
import LastDayField from './LastDayField';
import ScopeField from './ScopeField';

export const USUAL_TERMS = { role: 'viewer', ...NO_LIMITS };

/** A form's `regionIds` and `accessUntil`. */
export const LimitFields = ({ control }) => (
  <>
    <ScopeField {...useInput(control, 'regionIds')} />
    <LastDayField {...useInput(control, 'accessUntil')} />
  </>
);

/** An invite's role and limits, for a form that starts from `USUAL_TERMS`. Most have no limits, so those start folded. */
export const TermsFields = ({ control }) => {
  const [isUnfolded, setUnfolded] = useState(false);
  const role = useInput(control, 'role');
  const limits = [useInput(control, 'regionIds'), useInput(control, 'accessUntil')];
  // A draft may bring limits with it.
  if (!isUnfolded && limits.some(({ value }) => value)) setUnfolded(true);
  const setRole = (chosen) => {
    role.onChange(chosen);
    if (!mayBeLimited(chosen)) limits.forEach(({ onChange }) => onChange(null));
  };
  return (
    <>
      <RolePicker label="Their role" value={role.value} onChange={setRole} />
      {mayBeLimited(role.value) && isUnfolded && <LimitFields control={control} />}
      {mayBeLimited(role.value) && !isUnfolded && (
        <MenuRow title="Limit their sites or days" icon="lock-closed-outline" onPress={() => setUnfolded(true)} />
      )}
    </>
  );
};
