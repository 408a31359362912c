import {reportDevice} from './deviceReports';
import {resendReceipts} from './resendReceipts';
import {reportDialledState} from './slices/forwarding/report';

/**
 * Work that goes on with or without a screen. Each is called once the session
 * is restored, with the store, the query client and the services, and returns
 * a function that stops it.
 */
export const WATCHERS = [reportDevice, resendReceipts, reportDialledState];
