// The library's view takes a covered screen out of the layout, where a list loses its place and draws every row.
export { default } from './Panes';
