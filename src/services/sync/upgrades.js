/** Thrown for stored data that a newer release of the app wrote. It is left as it is. */
export class NewerData extends Error {}

/** Brings `data` up to date. `steps` maps each earlier `format` to a function that turns its data into the next. */
export const upgraded = (data, steps, current) => {
  if (data.format > current) throw new NewerData();
  let result = data;
  for (let { format } = data; format < current; format += 1) result = { ...steps[format](result), format: format + 1 };
  return result;
};
