import {AppRegistry} from 'react-native';
import TrackPlayer from 'react-native-track-player';
import {fontUrls} from 'virtual:fonts';
import {createApp} from '../src/App';
import {playbackService} from '../src/player/playbackService';
import {browserName} from './browserName.js';
import {notifyOfCalls} from './callNotifications.js';
import {forgetContactsAtSignOut} from './contacts/forgetAtSignOut.js';
import {offerUpdates} from './updates.js';

const loadFonts = () =>
  Promise.allSettled(
    Object.entries(fontUrls).map(([family, url]) => {
      const face = new FontFace(family, `url(${url})`);
      document.fonts.add(face);
      return face.load();
    }),
  );

export async function startInBrowser(services) {
  const fontsLoaded = loadFonts();
  TrackPlayer.registerPlaybackService(() => playbackService);
  const {App, store, ready} = createApp({
    ...services,
    deviceName: browserName(navigator.userAgent),
  });
  forgetContactsAtSignOut(store);
  notifyOfCalls(services.callService);

  await Promise.all([fontsLoaded, ready]);
  AppRegistry.registerComponent('Saidso', () => App);
  AppRegistry.runApplication('Saidso', {
    rootTag: document.getElementById('root'),
  });
  offerUpdates(services.callService);
}
