import {generateKeyPairSync, sign} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {CompactSign} from 'jose';
import {certify, extension} from './certificate.js';
import {scratchFolder} from './scratch.js';

const APP_ID = 'app.saidso';
const DER_NULL = Uint8Array.of(5, 0);

export const BOUGHT_AT = Date.parse('2027-01-31T12:00Z');

/** Signs receipts as the App Store does, under a root of its own. `flaws` alter its certificates. */
export function createAppStore(flaws = {}) {
  const root = certify({name: 'Root'});
  const authority = certify({
    name: 'Authority',
    issuer: root,
    extensions: [extension('1.2.840.113635.100.6.2.1', DER_NULL)],
    ...flaws.authority,
  });
  const signer = certify({
    name: 'Signer',
    issuer: authority,
    extensions: [extension('1.2.840.113635.100.6.11.1', DER_NULL)],
    cA: false,
    ...flaws.signer,
  });
  const rootCertificatePath = join(scratchFolder(), 'root.cer');
  writeFileSync(rootCertificatePath, root.der);

  async function sell(productId, transactionId, fields) {
    const transaction = {
      transactionId,
      productId,
      bundleId: APP_ID,
      environment: 'Production',
      signedDate: BOUGHT_AT,
      ...fields,
    };
    const proof = await new CompactSign(
      Buffer.from(JSON.stringify(transaction)),
    )
      .setProtectedHeader({
        alg: 'ES256',
        x5c: [signer, authority, root].map(({der}) => der.toString('base64')),
      })
      .sign(signer.privateKey);
    return {store: 'apple', productId, proof};
  }

  return {
    sell,
    authority,
    settings: {
      rootCertificatePath,
      bundleId: APP_ID,
      environment: 'Production',
    },
  };
}

/** Signs receipts as Google Play does, with a key of its own. */
export function createPlayStore() {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });

  function sell(productId, purchaseToken, fields) {
    const proof = JSON.stringify({
      packageName: APP_ID,
      productId,
      purchaseTime: BOUGHT_AT,
      purchaseState: 0,
      purchaseToken,
      ...fields,
    });
    const signature = sign('sha1', Buffer.from(proof), privateKey).toString(
      'base64',
    );
    return {store: 'google', productId, proof, signature};
  }

  return {
    sell,
    settings: {
      publicKey: publicKey
        .export({type: 'spki', format: 'der'})
        .toString('base64'),
      packageName: APP_ID,
    },
  };
}
