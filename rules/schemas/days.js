import { z } from 'zod';

export const dayField = (label) => {
  const error = `${label} must be a real date, written YYYY-MM-DD.`;
  return z.iso
    .date({ error, abort: true })
    .refine((day) => day >= '1970' && day < '3000', { error: `${label} is out of range.`, abort: true });
};
