import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import selfsigned from 'selfsigned';
import {scratchFolder} from './scratch.js';

const IP_ADDRESS = 7;

/** A new self-signed certificate for 127.0.0.1, as PEM text and as files. */
export async function makeCertificate() {
  const {private: key, cert} = await selfsigned.generate(
    [{name: 'commonName', value: '127.0.0.1'}],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {name: 'basicConstraints', cA: true},
        {
          name: 'subjectAltName',
          altNames: [{type: IP_ADDRESS, ip: '127.0.0.1'}],
        },
      ],
    },
  );
  const folder = scratchFolder();
  const [keyFile, certFile] = ['key.pem', 'cert.pem'].map(name =>
    join(folder, name),
  );
  await writeFile(keyFile, key);
  await writeFile(certFile, cert);
  return {key, cert, keyFile, certFile};
}
