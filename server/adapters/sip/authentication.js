import digest from 'sip/digest.js';

const HEADERS = {
  401: {asks: 'www-authenticate', answers: 'authorization'},
  407: {asks: 'proxy-authenticate', answers: 'proxy-authorization'},
};
const MAX_CHALLENGES = 4;

const isMd5Digest = ({scheme, nonce, algorithm = 'MD5'}) =>
  /^digest$/i.test(scheme) && nonce && /^"?md5(-sess)?"?$/i.test(algorithm);

/** Answers the digest challenges that one request meets on its way. */
export function createAuthenticator(credentials) {
  const challenges = new Map();
  let taken = 0;

  return {
    /** Whether `response` is a challenge that is worth another try. */
    accepts({status, headers}) {
      const challenge =
        HEADERS[status] && headers[HEADERS[status].asks]?.find(isMd5Digest);
      if (!credentials || !challenge || ++taken > MAX_CHALLENGES) {
        return false;
      }
      const key = `${status} ${challenge.realm}`;
      // Repeating a wrong password gets an account locked.
      const wasRefused = challenges.has(key) && !/true/i.test(challenge.stale);
      challenges.set(key, {status, challenge, context: {}});
      return !wasRefused;
    },

    sign(request) {
      for (const {status, challenge, context} of challenges.values()) {
        const {asks, answers} = HEADERS[status];
        const response = {status, headers: {[asks]: [challenge]}};
        const signed = {...request, content: request.sdp};
        digest.signRequest(context, signed, response, credentials);
        // `sip` writes the algorithm in lower case; a server may compare it exactly.
        request.headers[answers].at(-1).algorithm = challenge.algorithm;
      }
      return request;
    },
  };
}
