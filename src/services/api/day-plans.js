import { MINUTE_MS } from '@field-service/rules';
import { bodyOf, http } from './http';

export const fetchProposal = (request, signal) =>
  bodyOf(http.post('/day-plans/proposals', request, { signal, timeout: 2 * MINUTE_MS }));
