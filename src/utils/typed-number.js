import { plainDigits, readDecimal } from '@field-service/rules';

/** What was typed as a number, with a point or a comma. Nothing is null, and anything else is NaN. */
export const typedNumber = (text) => (text.trim() ? readDecimal(plainDigits(text)) : null);
