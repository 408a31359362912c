import axios from 'axios';
import {Linking} from 'react-native';
import {createBrowserCallService} from '../../packages/calls/browser/index.js';
import {request} from '../../src/api/client';
import {startInBrowser} from '../../web/start.js';
import {createLocalBillingService} from '../services/localBillingService.js';

// The test carrier stands in for the phone's own dialer.
Linking.openURL = async url => {
  const {user} = await request('readAccount');
  const code = decodeURIComponent(url.replace(/^tel:/, ''));
  await axios.post('/dev/dial', {from: user.phoneE164, code}).catch(error => {
    throw new Error(error.response?.data.message ?? error.message);
  });
};

startInBrowser({
  callService: createBrowserCallService(),
  createBillingService: createLocalBillingService,
});
