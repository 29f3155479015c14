export { UnknownPageScreen as default } from '@/src/shell/UnknownPageScreen';
