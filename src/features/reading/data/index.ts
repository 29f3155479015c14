export { openTextFile } from './textFiles';
export { textReader } from './textReader';
