import { apiKeySchema } from '@field-service/rules';
import { ANYONE } from '../operation.js';
import { PAGING } from '../queries.js';
import {
  anything,
  choice,
  described,
  extended,
  inputOf,
  instant,
  mapOf,
  object,
  orNull,
  pageOf,
  text,
  yesOrNo,
} from '../shapes.js';

export const tag = 'Keys and the server';

const needs = 'team.manage';
const KEY = object({
  id: text,
  name: text,
  readOnly: yesOrNo,
  ending: described(text, 'The key’s last four characters.'),
  createdBy: text,
  createdAt: instant,
  lastUsedAt: described(orNull(instant), 'True to a minute.'),
});

export default {
  'POST /api-keys': {
    summary: 'Create an API key',
    about: 'No other answer holds `key`. The server chooses the id.',
    needs,
    body: inputOf(apiKeySchema),
    creates: true,
    answer: extended(KEY, { key: text }),
  },
  'GET /api-keys': { summary: 'List the API keys in force, by id', needs, query: PAGING, answer: pageOf(KEY) },
  'DELETE /api-keys/:id': { summary: 'Revoke an API key, at once', needs },
  'GET /health': {
    summary: 'Check the server',
    about: 'It is 503 while the database is down or being restored.',
    needs: ANYONE,
    answer: object({ status: choice(['ok']) }),
  },
  'GET /openapi.json': { summary: 'Read this description', needs: ANYONE, answer: mapOf(anything) },
};
