const PLAIN = /^[ -~]*$/;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}|\p{Noncharacter_Code_Point}/gu;

/** Drops what XML forbids and fonts cannot draw: control characters, lone surrogates and non-characters. */
export const printable = (text) => (PLAIN.test(text) ? text : text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, ''));
