/** Each starts with the subject by which the server announces a change. */
export const queryKeys = {
  account: ['account'],
  notices: ['notices'],
  plan: ['plan'],
  recordings: ['recordings'],
  tags: ['tags'],
  transcript: ['transcript'],
};
