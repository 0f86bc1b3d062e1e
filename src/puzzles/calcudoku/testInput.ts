export { listValueActions as listInputActions } from '../../boards/testInput';
