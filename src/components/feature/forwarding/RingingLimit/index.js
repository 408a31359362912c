import {Platform} from 'react-native';
import {Banner} from '../../../common';

const BY_TEXT = 'you get a text: tap its link within 45 seconds to answer.';

const LIMITS = {
  ios: `An iPhone cannot ring for Saidso once the app is suspended, as it is when locked or in another app. Then ${BY_TEXT}`,
  android: `Saidso stays connected in the background so that calls ring. If Android stops it, ${BY_TEXT}`,
  web: `Calls ring here while this tab is open, and on an iPhone only until the app is suspended. Otherwise ${BY_TEXT}`,
};

export function RingingLimit() {
  return (
    <Banner
      kind="plain"
      icon="cellphone-message"
      message={LIMITS[Platform.OS]}
    />
  );
}
