export {createCallService} from './callService.js';
export {createWebRtcAudio} from './webRtcAudio.js';
