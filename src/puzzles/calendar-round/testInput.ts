export { listTileActions as listInputActions } from '../../boards/testInput';
