import { fold } from '@field-service/rules';

/** Text to sort by, which is many times faster than a collator on a phone. Padding puts "Mast 9" before "Mast 10". */
export const nameKeyOf = (name) => fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
