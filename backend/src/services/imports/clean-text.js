const INVISIBLE = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;
const PLAIN = /^[ -~]*$/;

/** Text without invisible characters or space around it, and with each accent joined to its letter. */
export const cleanText = (text) =>
  PLAIN.test(text) ? text.trim() : text.replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trim().normalize();
