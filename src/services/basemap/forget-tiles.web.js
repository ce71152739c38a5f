export { forgetTiles } from './tile-store';
