import { bodyOf, http } from './http';

export const fetchSiteHistory = async (id) => (await bodyOf(http.get(`/locations/${id}/history`))).items;

export const fetchVisitsOfTask = async (taskId) => (await bodyOf(http.get('/visits', { params: { taskId } }))).items;

export const fetchRemovedTasks = (after) => bodyOf(http.get('/removed-tasks', { params: { limit: 50, after } }));

export const restoreTask = (id) => bodyOf(http.post(`/tasks/${id}/restore`));
