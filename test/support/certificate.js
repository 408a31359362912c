import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {AsnConvert, OctetString} from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import {scratchFolder} from './scratch.js';

const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({
  algorithm: '1.2.840.10045.4.3.2',
});
const COMMON_NAME = '2.5.4.3';

const named = utf8String =>
  new x509.Name([
    new x509.RelativeDistinguishedName([
      new x509.AttributeTypeAndValue({
        type: COMMON_NAME,
        value: new x509.AttributeValue({utf8String}),
      }),
    ]),
  ]);

export const extension = (extnID, der) =>
  new x509.Extension({extnID, extnValue: new OctetString(der)});

/** A new key and its certificate, self-signed unless an `issuer` is given. */
export function certify({
  name,
  issuer,
  extensions = [],
  cA = true,
  notAfter = new Date('2040-01-01'),
}) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: named(issuer?.name ?? name),
    subject: named(name),
    validity: new x509.Validity({notBefore: new Date('2020-01-01'), notAfter}),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({type: 'spki', format: 'der'}),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      extension(
        x509.id_ce_basicConstraints,
        AsnConvert.serialize(new x509.BasicConstraints({cA})),
      ),
      ...extensions,
    ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    issuer?.privateKey ?? privateKey,
  );
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: Uint8Array.from(signature).buffer,
  });
  return {
    name,
    privateKey,
    der: Buffer.from(AsnConvert.serialize(certificate)),
  };
}

/** A TLS server's self-signed certificate for 127.0.0.1, as PEM text and as files. */
export async function makeCertificate() {
  const name = '127.0.0.1';
  const names = new x509.SubjectAlternativeName([
    new x509.GeneralName({iPAddress: name}),
  ]);
  const {privateKey, der} = certify({
    name,
    extensions: [
      extension(x509.id_ce_subjectAltName, AsnConvert.serialize(names)),
    ],
  });
  const key = privateKey.export({type: 'pkcs8', format: 'pem'});
  const cert = new X509Certificate(der).toString();
  const folder = scratchFolder();
  const [keyFile, certFile] = ['key.pem', 'cert.pem'].map(file =>
    join(folder, file),
  );
  await writeFile(keyFile, key);
  await writeFile(certFile, cert);
  return {key, cert, keyFile, certFile};
}
