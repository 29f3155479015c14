export { CaptureService } from './CaptureService';
export { WaitingReceipts } from './components/WaitingReceipts';
export { beginWithFiles, settleCopy, tellUser, toDraft, type Destination } from './importFiles';
