export const RING_SEC = 30;
// Longer, so that there is time to read the text and open the app.
export const RING_WHILE_WAKING_SEC = 45;
export const APP_AWAKE_WITHIN_SEC = 3;
export const WAKE_TEXTS_PER_HOUR = 10;

export const APP_AUDIO_WITHIN_SEC = 15;
export const OUTBOUND_RING_SEC = 90;
export const DIALS_PER_HOUR = 200;

export const LONGEST_CALL_SEC = 6 * 3600;
export const WARNING_SEC = 30;
export const WARNING_TONE_EVERY_SEC = 10;
export const FAR_SILENCE_SEC = 60;

export const LONGEST_MESSAGE_SEC = 120;
export const MESSAGES_PER_DAY = 50;

export const UPKEEP_EVERY_SEC = 5;
// A call whose node has been quiet this long no longer keeps its user busy.
export const NODE_LOST_AFTER_SEC = 20;
