import {createCodes} from './codes.js';
import {createDevices} from './devices.js';
import {createErasure} from './erasure.js';
import {createProfile} from './profile.js';
import {accountRoutes} from './routes.js';
import {createSignIn} from './signIn.js';

export function createAccounts(context) {
  const codes = createCodes(context);
  const devices = createDevices(context);
  const signIn = createSignIn(context, {codes, devices});
  const profile = createProfile(context, {codes});
  const erasure = createErasure(context, {devices});

  return {
    authenticate: devices.authenticate,
    handlers: accountRoutes({signIn, profile, erasure, devices}),
    async start() {
      await context.jobs.repeat('forget-codes', '41 * * * *', codes.forgetOld);
      await erasure.start();
    },
    close: erasure.close,
  };
}
