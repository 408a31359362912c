import {createBrowserCallService} from '../packages/calls/browser/index.js';
import {startInBrowser} from './start.js';

// A browser has no store, so no BillingService is plugged in.
startInBrowser({callService: createBrowserCallService()});
