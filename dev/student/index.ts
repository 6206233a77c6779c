export { SUPPLE } from './habits';
export { STIFF } from './stiff';
export { teach } from './teach';
