import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Writes a self-signed certificate for 127.0.0.1. Resolves to `{ cert, key, certFile, keyFile }`. */
export async function createCertificate(directory) {
  const { cert, private: key } = await generate(
    [{ name: 'commonName', value: 'Badlo test' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }],
        },
      ],
    },
  );
  const certFile = join(directory, `${randomUUID()}.crt`);
  const keyFile = join(directory, `${randomUUID()}.key`);
  await writeFile(certFile, cert);
  await writeFile(keyFile, key);
  return { cert, key, certFile, keyFile };
}
