export { IconTile } from './icon-tile'
