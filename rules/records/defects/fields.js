import { EDIT_FIELDS, inputSchemaOf } from '../../engine/kind.js';
import { LIMITS } from '../../limits.js';
import { idField, oneOf, requiredText } from '../../schemas/fields.js';

export const SEVERITY_LABELS = { minor: 'Minor', major: 'Major', dangerous: 'Dangerous' };

/** From the mildest to the worst. */
export const SEVERITIES = Object.keys(SEVERITY_LABELS);

export const DEFAULT_SEVERITY = 'major';

export const severityField = oneOf('Severity', SEVERITIES);

export const DEFECT_FIELDS = {
  locationId: { input: idField('Site'), refersTo: 'locations', isParent: true, filter: true },
  text: { input: requiredText('What is wrong', LIMITS.longText) },
  severity: { input: severityField, default: DEFAULT_SEVERITY },
  status: { default: 'open', filter: oneOf('Status', ['open', 'closed']) },
  createdBy: {},
  createdAt: {},
  /** The visit, or the template's check, that opened it. */
  visitId: { default: null },
  templateId: { default: null },
  checkId: { default: null },
  /** The answers that fail that check at this site. */
  answerIds: { default: [] },
  /** Whether someone has edited it or made a task for it, after which a corrected answer no longer withdraws it. */
  actedOn: { default: false },
  fixTaskId: { default: null },
  closedAt: { default: null },
  closedBy: { default: null },
  /** Null when its fix task closed it. */
  closeReason: { default: null },
  ...EDIT_FIELDS,
};

export const defectSchema = inputSchemaOf(DEFECT_FIELDS);

export const isOpenDefect = (defect) => defect.status === 'open';

/** Sorts the worst first, and the oldest first among equals. */
export const worstFirst = (a, b) =>
  SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) || Date.parse(a.createdAt) - Date.parse(b.createdAt);
