import { mayBeLimited, NO_LIMITS } from '@field-service/rules';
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

/** An invite's role and limits, for a form that starts from `USUAL_TERMS`. */
export const TermsFields = ({ control }) => {
  const role = useInput(control, 'role');
  const limits = [useInput(control, 'regionIds'), useInput(control, 'accessUntil')];
  const setRole = (chosen) => {
    role.onChange(chosen);
    if (!mayBeLimited(chosen)) limits.forEach(({ onChange }) => onChange(null));
  };
  return (
    <>
      <RolePicker label="Their role" value={role.value} onChange={setRole} />
      {mayBeLimited(role.value) && <LimitFields control={control} />}
    </>
  );
};
