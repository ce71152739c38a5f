import { COMPLIANCE_LABELS } from '@field-service/rules';
import { DAYS, PAGING } from '../queries.js';
import { choice, day, EXCEL, file, object, orNull, pageOf, text } from '../shapes.js';

export const tag = 'Programmes';

const STATE = choice(Object.keys(COMPLIANCE_LABELS));

export default {
  'GET /programmes/:id/sites': {
    summary: 'List a programme’s sites, each with its state today',
    needs: 'programme.see',
    query: { 'state?': STATE, ...PAGING },
    answer: pageOf(object({ locationId: text, state: STATE, lastDoneOn: orNull(day), nextDueOn: day })),
  },
  'GET /programmes/:id/register.xlsx': {
    summary: 'Export a programme’s register of rounds for some days',
    needs: 'report.export',
    query: DAYS,
    answer: file(EXCEL),
  },
};
