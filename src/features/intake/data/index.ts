export { redirectSystemPath } from './arrivals';
