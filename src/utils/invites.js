import { inviteeSchema } from '@field-service/rules';

export const APP_SCHEME = 'fieldservice://';

// No user name is let through, since "https://trusted.example@other.example" reads as the wrong server.
const SERVER = /^https?:\/\/[\w.:[\]-]+(\/[\w./-]*)?$/i;

const decoded = (text) => {
  try {
    return decodeURIComponent(text);
  } catch {
    return '';
  }
};

/** The `{server, code}` of an invite's link, in its web form or its app form. Null for any other link. */
export const inviteIn = (link) => {
  const [, start, code, query = ''] = /^([^?#]*\/)join\/([\w-]{1,64})\/?(\?[^#]*)?(#.*)?$/.exec(link) ?? [];
  if (!code) return null;
  const server = start === APP_SCHEME ? decoded(/[?&]server=([^&]*)/.exec(query)?.[1] ?? '') : start;
  return SERVER.test(server) ? { server: server.replace(/\/+$/, ''), code: code.toUpperCase() } : null;
};

/** The same invite, as a link that only the native app opens. */
export const appLinkOf = ({ server, code }) => `${APP_SCHEME}join/${code}?server=${encodeURIComponent(server)}`;

export const isOwnMachine = (server) => /^https?:\/\/(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\])(:|\/|$)/i.test(server);

const personOn = (line) => {
  const email = line.split(/[\s,;<>"()]+/).find((word) => word.includes('@'));
  const words = line.replace(email ?? '', '').replace(/\(\)|[<>"]/g, '');
  const parts = words.split(/[,;]/).map((part) => part.trim().replace(/\s+/g, ' '));
  return inviteeSchema.safeParse({ name: parts.filter(Boolean).join(', '), email });
};

/** Reads a pasted list with a name, and perhaps an e-mail address, on each line. Gives `{people}` or `{problem}`. */
export const readPeople = (text) => {
  const people = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    if (!line.trim()) continue;
    const { data, error } = personOn(line);
    if (error) return { problem: `Line ${index + 1}: ${error.issues[0].message}` };
    if (data.name.includes('@')) return { problem: `Line ${index + 1}: Put each person on a line of their own.` };
    people.push(data);
  }
  return { people };
};
