import { inviteLink } from '@field-service/rules';
import { appLinkOf, inviteIn, readPeople } from '../../src/utils/invites';

test.each(['https://field.example.org', 'http://192.168.1.20:4000', 'http://[::1]:4000', 'https://example.org/field'])(
  'both forms of a link carry the code and %s',
  (server) => {
    const invite = { server, code: 'ABC234' };
    expect([inviteLink(invite), appLinkOf(invite)].map(inviteIn)).toEqual([invite, invite]);
  },
);

test('a web link names only the server that it is on', () => {
  expect(inviteIn('https://a.example/join/abc234/?server=https://b.example')).toEqual({
    server: 'https://a.example',
    code: 'ABC234',
  });
});

test.each([
  'fieldservice://tasks/1',
  'fieldservice://join/ABC234',
  'fieldservice://join/ABC234?server=%E0',
  'fieldservice://join/ABC234?server=file:///etc',
  'fieldservice://join/ABC234?server=https://a.example@b.example',
  'https://a.example/join/..%2Fme',
])('%s is no invite', (link) => expect(inviteIn(link)).toBeNull());

test('a pasted list may come from a spreadsheet or an e-mail', () => {
  expect(readPeople('Ann\tLee\tANN@example.com\r\n\r\n"Roy, Sam" <sam@example.com>;\n  Şule O\'Neil ').people).toEqual([
    { name: 'Ann Lee', email: 'ann@example.com' },
    { name: 'Roy, Sam', email: 'sam@example.com' },
    { name: "Şule O'Neil" },
  ]);
});

test.each([
  ['Ann\n\nsam@example.com', 'Line 3: Name is required.'],
  ['Ann ann@', 'Line 1: Enter an e-mail address such as name@example.com.'],
  ['Ann <a@example.com>; Bo <b@example.com>', 'Line 1: Put each person on a line of their own.'],
])('a bad line of %j is named', (text, problem) => expect(readPeople(text)).toEqual({ problem }));
