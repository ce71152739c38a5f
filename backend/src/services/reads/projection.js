/** The projection that reads these fields and no other. */
export const only = (...fields) => ({ _id: 0, ...Object.fromEntries(fields.map((field) => [field, 1])) });
