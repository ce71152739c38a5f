import { bodyOf, http } from './http';
import { queryClient } from './query-client';

export const API_KEYS_QUERY = {
  queryKey: ['api-keys'],
  queryFn: async () => (await bodyOf(http.get('/api-keys'))).items,
};

// Also after a failure, since a call whose answer was lost may have worked.
const refresh = () => void queryClient.invalidateQueries({ queryKey: API_KEYS_QUERY.queryKey });

export const createApiKey = (terms) => bodyOf(http.post('/api-keys', terms)).finally(refresh);

export const revokeApiKey = (id) => http.delete(`/api-keys/${id}`).finally(refresh);
