import {Linking} from 'react-native';
import {startInBrowser} from '../../web/start.js';
import {createLocalBillingService} from '../services/localBillingService.js';
import {createLocalCallService} from '../services/localCallService.js';

// The lines here are made up, so no code may reach a real phone's dialer.
Linking.openURL = async url => console.info(`The phone would dial ${url}`);

const callService = createLocalCallService();
// In the console, `ring('+14165550123')` simulates an incoming call.
window.ring = callService.ring;

startInBrowser({callService, createBillingService: createLocalBillingService});
