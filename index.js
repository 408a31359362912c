import {AppRegistry} from 'react-native';
import TrackPlayer from 'react-native-track-player';
import app from './app.json';
import {createPhoneCallService} from './packages/calls/native/index.js';
import {createApp} from './src/App';
import {playbackService} from './src/player/playbackService';

// To sell plans, also plug in a store's `createBillingService`: see docs/billing.md.
const {App} = createApp({callService: createPhoneCallService()});

AppRegistry.registerComponent(app.name, () => App);
TrackPlayer.registerPlaybackService(() => playbackService);
