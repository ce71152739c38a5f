import { CHECK_KIND_LABELS, limitsText } from '@field-service/rules';

// What a document puts before a list's items: "- ", "• ", "☐ ", "[ ] ", "3. ", "3) ".
const LIST_MARK = /^(?:[-*–]\s|[•·☐□]|\[ ?\]|\d{1,3}[.)]\s)\s*/;

/** A required pass-or-fail check for each line of typed or pasted text. */
export const checksFromLines = (text, newId) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARK, ''))
    .filter(Boolean)
    .map((label) => ({ id: newId(), label, kind: 'pass_fail', required: true }));

/** The checks with this one at a place, from 0, instead of where it was. */
export const withCheckAt = (checks, check, place) => {
  const others = checks.filter(({ id }) => id !== check.id);
  return [...others.slice(0, place), check, ...others.slice(place)];
};

/** "Number · at most 80 °C · Required". */
export const describeCheck = (check) =>
  [
    CHECK_KIND_LABELS[check.kind],
    limitsText(check) ?? check.unit,
    check.options?.join(', '),
    check.required ? 'Required' : 'Optional',
  ]
    .filter(Boolean)
    .join(' · ');
