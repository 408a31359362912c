import {Refusal} from '#contract';

const LIFETIME_SEC = 10 * 60;

/** Addresses that work without a token, for a few minutes. */
export function createLinks({clock, publicUrl}) {
  const nowSec = () => clock.now().getTime() / 1000;
  return {
    /** `signatureFor` is given the link's subject: what it opens, and until when. */
    issue(path, signatureFor) {
      const expires = Math.floor(nowSec()) + LIFETIME_SEC;
      const signature = signatureFor(`${path} ${expires}`);
      return {
        url: `${publicUrl()}${path}?expires=${expires}&signature=${signature}`,
        expiresAt: new Date(expires * 1000).toISOString(),
      };
    },

    /** The subject that a link's signature must vouch for. */
    subjectOf(path, {expires}) {
      if (!(Number(expires) > nowSec())) {
        throw new Refusal('link_expired');
      }
      return `${path} ${expires}`;
    },
  };
}
