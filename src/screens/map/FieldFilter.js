import { useEffect, useMemo, useState } from 'react';
import Chip from '../../components/Chip';
import Chooser from '../../components/Chooser';
import { useSiteIndex } from '../../hooks/useLocal';
import { useSiteFields } from '../../hooks/useSiteFields';
import { changeFilters, useSiteFilters } from '../../stores/site-filters.store';
import { conditionOptions, describeCondition } from '../../utils/sites/site-field-filter';

const setConditions = (conditions) => changeFilters({ fields: conditions.length ? conditions : null });

/** One dialog, which lists the fields and then, once it has a `field`, the conditions on that. */
const ConditionChooser = ({ siteFields, field, ...props }) => {
  const sites = useSiteIndex();
  const options = useMemo(
    () =>
      field
        ? conditionOptions(field, sites.byNumber)
        : siteFields.map(({ id, label }) => ({ value: id, title: label })),
    [field, siteFields, sites],
  );
  return <Chooser key={field?.id} title={field?.label ?? 'Filter by'} options={options} {...props} />;
};

/** A chip for each condition on the organisation's own fields, which a tap removes, and a chip that adds one. */
const FieldFilter = () => {
  const siteFields = useSiteFields();
  const stored = useSiteFilters(({ filters }) => filters.fields);
  const [step, setStep] = useState(null);
  const fieldOf = (id) => siteFields.find((field) => field.id === id);
  const conditions = (stored ?? []).filter(({ id }) => fieldOf(id));
  // A condition on a field that has been deleted would hide sites, with no chip to say why.
  useEffect(() => {
    if (conditions.length < stored?.length) setConditions(conditions);
  });
  if (!siteFields.length) return null;

  const choose = (value) => {
    if (!step.field) return setStep({ field: fieldOf(value) });
    const added = JSON.parse(value);
    return setConditions([
      ...conditions.filter((one) => one.id !== added.id || one.relation !== added.relation),
      added,
    ]);
  };
  return (
    <>
      {conditions.map((condition) => (
        <Chip
          key={`${condition.id} ${condition.relation}`}
          title={`${fieldOf(condition.id).label}: ${describeCondition(fieldOf(condition.id), condition)}`}
          icon="close"
          selected
          onPress={() => setConditions(conditions.filter((other) => other !== condition))}
        />
      ))}
      <Chip title="Field" label="Site field filter" icon="chevron-down" role="button" onPress={() => setStep({})} />
      {step && (
        <ConditionChooser siteFields={siteFields} field={step.field} onChoose={choose} onClose={() => setStep(null)} />
      )}
    </>
  );
};

export default FieldFilter;
