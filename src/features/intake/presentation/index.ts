export { ShareService } from './ShareService';
