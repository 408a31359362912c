const STAR_72 = {on: '*72N', off: '*73'};
const GSM = {on: '**21*1N#', off: '##21#'};
const SHORT_GSM = {on: '*21*N#', off: '#21#'};

/**
 * `N` stands for the ten digits of the recorder line. Carriers change these,
 * so users can edit them and the forwarding test has the last word.
 */
export const CARRIERS = [
  {name: 'Verizon', country: 'US', ...STAR_72},
  {name: 'AT&T', country: 'US', ...SHORT_GSM},
  {name: 'T-Mobile', country: 'US', ...GSM},
  {name: 'Cricket', country: 'US', ...GSM},
  {
    name: 'Google Fi',
    country: 'US',
    note: 'Google Fi sets forwarding in the Fi app, not in the phone’s settings.',
  },
  {name: 'Metro', country: 'US', ...GSM},
  {name: 'Mint Mobile', country: 'US', ...GSM},
  {name: 'US Cellular', country: 'US', ...STAR_72, off: '*720'},
  {name: 'Visible', country: 'US', ...STAR_72},
  {name: 'Xfinity Mobile', country: 'US', ...STAR_72},
  {name: 'Rogers', country: 'CA', ...SHORT_GSM, off: GSM.off},
  {name: 'Bell', country: 'CA'},
  {
    name: 'Telus',
    country: 'CA',
    ...SHORT_GSM,
    note: 'Telus does not forward calls on prepaid plans.',
  },
  {name: 'Fido', country: 'CA', ...SHORT_GSM, off: GSM.off},
  {
    name: 'Freedom Mobile',
    country: 'CA',
    ...SHORT_GSM,
    note: 'Freedom forwards only to Canadian numbers.',
  },
  {
    name: 'Koodo',
    country: 'CA',
    ...SHORT_GSM,
    note: 'Koodo charges by the minute without its add-on, and does not forward on prepaid plans.',
  },
  {name: 'Videotron', country: 'CA'},
  {name: 'Virgin Plus', country: 'CA'},
];

export const OTHER_CARRIER = {
  name: 'Another carrier',
  ...GSM,
  note: 'These are the standard codes. If the test fails, ask your carrier for its own.',
};
