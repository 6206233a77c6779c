export { adultIn, type Adult } from './adultIn';
export { film, type Shot } from './film';
export { arms, type Form } from './form';
