export { ShareActions } from './components/ShareActions';
