const REFUSALS = {
  invalid: [400, 'That request is not valid.'],
  wrong_code: [400, 'That code is not right. Check it and try again.'],
  code_expired: [400, 'That code has expired. Ask for a new one.'],
  unauthorized: [401, 'Sign in again to continue.'],
  add_credit: [402, 'Add credit'],
  subscribe: [402, 'Subscribe to use your pack minutes'],
  link_expired: [403, 'This link is no longer valid.'],
  not_found: [404, 'That no longer exists.'],
  on_a_call: [409, 'You are already on a call.'],
  tag_exists: [409, 'You already have a tag with that name.'],
  not_ready: [409, 'This recording is not ready yet.'],
  confirm_forfeit: [409, 'Confirm what you lose by switching plans.'],
  receipt_used: [409, 'This purchase belongs to another account.'],
  too_large: [413, 'That request is too large.'],
  destination: [422, 'Destination not supported'],
  bad_receipt: [422, 'The store’s receipt could not be verified.'],
  rate_limited: [429, 'Too many tries. Wait a little and try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  no_lines: [503, 'No recorder line is free right now. Try again later.'],
  unavailable: [503, 'The service is unavailable right now. Try again soon.'],
};

export const REFUSAL_CODES = Object.keys(REFUSALS);

/** An expected "no", whose message is written for the user. */
export class Refusal extends Error {
  /** `details` travel beside `code` and `message` in the response. */
  constructor(code, message = REFUSALS[code][1], details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = REFUSALS[code]?.[0];
    this.details = details;
  }

  toJSON() {
    return {...this.details, code: this.code, message: this.message};
  }
}
