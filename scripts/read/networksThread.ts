import { parentPort } from 'node:worker_threads';

import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';

import { networkThread } from '@/src/features/reading/data/paddle/networkThread';

expose(networkThread, nodeEndpoint(parentPort!));
