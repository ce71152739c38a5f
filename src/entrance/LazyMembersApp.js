// A phone has the whole app already. The browser's twin fetches the members' part when it is needed.
export { default } from './MembersApp';
