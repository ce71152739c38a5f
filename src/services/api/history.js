import { bodyOf, http } from './http';
import { fetchAll } from './pages';

export const fetchSiteHistory = async (id) => (await bodyOf(http.get(`/locations/${id}/history`))).items;

export const fetchVisitsOfTask = (taskId) => fetchAll('/visits', { taskId });

export const fetchRemovedTasks = (after) => bodyOf(http.get('/removed-tasks', { params: { limit: 50, after } }));

export const restoreTask = (id) => bodyOf(http.post(`/tasks/${id}/restore`));
