import { bodyOf, http } from './http';

export const lookUpAddress = async (q) => (await bodyOf(http.get('/geocode', { params: { q } }))).results;
