import {X509Certificate} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {AsnConvert} from '@peculiar/asn1-schema';
import {Certificate} from '@peculiar/asn1-x509';
import {compactVerify, decodeProtectedHeader} from 'jose';
import {z} from 'zod';
import {demand, quantityField} from './checks.js';

// Apple's root also vouches for every developer. Only these marks mean the store.
const STORE_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const STORE_AUTHORITY_MARK = '1.2.840.113635.100.6.2.1';

const chainSchema = z.array(z.base64()).length(3);

const transactionSchema = z.object({
  transactionId: z.string(),
  webOrderLineItemId: z.string().optional(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  quantity: quantityField,
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

const hasMark = (certificate, mark) =>
  AsnConvert.parse(
    certificate.raw,
    Certificate,
  ).tbsCertificate.extensions?.some(({extnID}) => extnID === mark);

const isIssuedBy = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey);

const isValidAt = ({validFrom, validTo}, ms) =>
  Date.parse(validFrom) <= ms && ms <= Date.parse(validTo);

/** The root that comes with the proof is ignored: only the operator's counts. */
async function readSignedTransaction(proof, root) {
  const [signer, authority] = chainSchema
    .parse(decodeProtectedHeader(proof).x5c)
    .map(text => new X509Certificate(Buffer.from(text, 'base64')));
  demand(
    isIssuedBy(authority, root) && hasMark(authority, STORE_AUTHORITY_MARK),
  );
  demand(isIssuedBy(signer, authority) && hasMark(signer, STORE_SIGNER_MARK));
  const {payload} = await compactVerify(proof, signer.publicKey, {
    algorithms: ['ES256'],
  });
  const transaction = transactionSchema.parse(
    JSON.parse(new TextDecoder().decode(payload)),
  );
  demand(
    [signer, authority, root].every(certificate =>
      isValidAt(certificate, transaction.signedDate),
    ),
  );
  return transaction;
}

async function readRoot(path) {
  try {
    return new X509Certificate(await readFile(path));
  } catch (cause) {
    const why = cause.syscall
      ? cause.message
      : 'It is not a certificate in DER or PEM form.';
    throw new Error(`Apple’s root certificate ${path} cannot be read. ${why}`, {
      cause,
    });
  }
}

export async function openAppleVerifier({
  rootCertificatePath,
  bundleId,
  environment = 'Production',
}) {
  const root = await readRoot(rootCertificatePath);

  return async ({proof}) => {
    const transaction = await readSignedTransaction(proof, root);
    const {
      transactionId,
      webOrderLineItemId,
      productId,
      quantity,
      expiresDate,
    } = transaction;
    demand(
      transaction.bundleId === bundleId,
      'This receipt is for another app.',
    );
    demand(
      transaction.environment === environment,
      `This server takes only the App Store’s ${environment} receipts.`,
    );
    demand(!transaction.revocationDate, 'This purchase was refunded.');
    return {
      // Restoring a subscription can give a period a new transaction id.
      transactionId: webOrderLineItemId
        ? `period:${webOrderLineItemId}`
        : transactionId,
      productId,
      quantity,
      expiresAt: expiresDate ? new Date(expiresDate) : null,
    };
  };
}
