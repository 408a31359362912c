import {useContext} from 'react';
import {useDispatch} from 'react-redux';
import {requestCode, verifyCode} from '../api/account';
import {SignInContext} from '../context/SignInContext';
import {startSession} from '../stores/slices/session/keystore';
import {deviceTimeZone} from '../utils/device';
import {useServices} from './useServices';

export function useSignIn() {
  const [sent, setSent] = useContext(SignInContext);
  const {deviceName} = useServices();
  const dispatch = useDispatch();

  return {
    /** `{phoneE164, channel, resendAt}` of the last code, or null. */
    sent,

    async sendCode(phoneE164, channel) {
      const onItsWay =
        sent?.phoneE164 === phoneE164 &&
        sent.channel === channel &&
        Date.now() < sent.resendAt;
      if (!onItsWay) {
        const {resendAfterSec} = await requestCode({phoneE164, channel});
        const resendAt = Date.now() + resendAfterSec * 1000;
        setSent({phoneE164, channel, resendAt});
      }
    },

    async verify(code) {
      const signedIn = await verifyCode({
        phoneE164: sent.phoneE164,
        code,
        deviceName,
        timeZone: deviceTimeZone(),
      });
      await dispatch(startSession(signedIn));
    },
  };
}
