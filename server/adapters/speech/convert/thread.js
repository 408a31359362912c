import {workerData} from 'node:worker_threads';
import {convertModel} from './index.js';

convertModel(workerData.source, workerData.target);
