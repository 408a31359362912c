import {followArchive} from '../offline/followArchive';
import {keepDownloads} from '../offline/keepDownloads';
import {keepOpened} from '../offline/keepOpened';
import {syncTagEdits} from '../offline/syncTagEdits';
import {drivePlayer} from '../player/drivePlayer';
import {reportDevice} from './deviceReports';
import {keepConnected} from './liveConnection';
import {resendReceipts} from './resendReceipts';
import {reportDialledState} from './slices/forwarding/report';

/**
 * Work that goes on with or without a screen. Each is called once the session
 * is restored, with the store, the query client and the services, and returns
 * a function that stops it.
 */
export const WATCHERS = [
  keepConnected,
  drivePlayer,
  keepOpened,
  keepDownloads,
  followArchive,
  syncTagEdits,
  reportDevice,
  resendReceipts,
  reportDialledState,
];
