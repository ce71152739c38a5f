import { editOf } from '../../hooks/useOperation';

/** One part of a `task.update`. Its base names the status seen, so that it cannot reassign work finished meanwhile. */
export const taskEdit = (task, values) => {
  const [payload, base] = editOf(task, values);
  return { payload, base: { ...base, status: task.status } };
};

export const changesSomething = ({ payload }) => Object.keys(payload).length > 1;
