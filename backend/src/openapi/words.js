export const capitalise = (word) => word.charAt(0).toUpperCase() + word.slice(1);

export const withArticle = (noun) => `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`;

export const pluralOf = (noun) => `${noun.replace(/ry$/, 'rie')}s`;

export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');
