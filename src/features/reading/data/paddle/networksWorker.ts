import { expose } from 'comlink';

import { networkThread } from './networkThread';

expose(networkThread);
