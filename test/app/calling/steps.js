import {fireEvent, screen} from '@testing-library/react-native';
import {eventually} from '../../support/eventually';
import {phone, server, tap} from '../support';

export const HARBOR = '+14165550123';

export const bridge = () => server.media.bridges.at(-1);

export const callIn = ({user, recorderLine}, from = HARBOR) =>
  server.trunk.callIn({
    from,
    to: recorderLine.numberE164,
    divertedFrom: [user.phoneE164],
  });

/** Waits until `read()` holds at least `expected`. */
export const until = (read, expected) =>
  eventually(() => {
    expect({value: read()}).toMatchObject({value: expected});
    return true;
  });

export const systemShows = expected => until(() => phone.callScreen, expected);

export const enter = async text =>
  fireEvent.changeText(await screen.findByLabelText('Phone number'), text);

/** Resolves with the call's leg on the trunk. */
export async function pressCall() {
  const before = server.trunk.dialled.length;
  await tap('Call and record');
  return eventually(() => server.trunk.dialled[before]);
}
