import { checksField, DECLARATIONS, KINDS, ROLES, SEVERITIES, workdaySchema } from '@field-service/rules';
import {
  anything,
  choice,
  count,
  day,
  described,
  inputOf,
  instant,
  listOf,
  mapOf,
  number,
  object,
  orNull,
  schemaNameOf,
  text,
  yesOrNo,
} from './shapes.js';

// A field that callers set has the shape of its schema. Those that only the server sets are known by their names.
const BY_NAME = {
  role: choice(ROLES),
  phone: orNull(text),
  regionIds: described(orNull(listOf(text)), 'Null for all sites. An empty list leaves the sites of their open tasks.'),
  accessUntil: orNull(instant),
  workday: inputOf(workdaySchema),
  checks: inputOf(checksField),
  severity: orNull(choice(SEVERITIES)),
  unit: orNull(text),
  remark: orNull(text),
  value: described({ type: ['string', 'number', 'null'] }, 'Of a photo check, the number of photos.'),
  failed: yesOrNo,
  verified: described(yesOrNo, 'Whether it came with a position.'),
  locationName: described(text, 'Sent to a limited member with their own work at a site that has left their scope.'),
  notices: listOf(mapOf(anything)),
  count,
  order: number,
  place: count,
  share: number,
  fields: anything,
  from: anything,
  to: anything,
  kept: anything,
  lost: anything,
};

const BY_ENDING = [
  [/(^at|At)$/, instant],
  [/(Due|Done|anchor)On$/, day],
  [/Ids$/, listOf(text)],
  [/(M|Km)$/, number],
];

const serverSetShapeOf = (name, field) => {
  if (BY_NAME[name]) return BY_NAME[name];
  if (typeof field.filter === 'object') return inputOf(field.filter);
  if (typeof field.default === 'boolean') return yesOrNo;
  const shape = BY_ENDING.find(([ending]) => ending.test(name))?.[1] ?? text;
  const isNeverNull = field.default || /^(name|at|createdAt|updatedAt)$/.test(name);
  return isNeverNull ? shape : orNull(shape);
};

const recordShapeOf = ({ fields, sentToAll, sentToSome }) => {
  const shapes = { id: text, workspaceId: text };
  for (const name of [...sentToAll, ...sentToSome].filter((one) => fields[one])) {
    const field = fields[name];
    const isAlwaysThere = !field.seenBy && (field.input || 'default' in field);
    shapes[isAlwaysThere ? name : `${name}?`] = field.input ? inputOf(field.input) : serverSetShapeOf(name, field);
  }
  return object(shapes);
};

/** Each kind's record as it leaves the server, by the name of its schema. */
export const RECORD_SHAPES = Object.fromEntries(
  KINDS.map((kind) => [schemaNameOf(kind), recordShapeOf(DECLARATIONS[kind])]),
);
