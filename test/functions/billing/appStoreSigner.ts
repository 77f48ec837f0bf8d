import { generateKeyPairSync, sign } from 'node:crypto';

import { hextob64, KJUR } from 'jsrsasign';

import { PEM_ENCODING } from './loopbackServer';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
/** The markers that Apple's library requires of an App Store certificate chain. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODING });
}

/** Without `issuer`, the certificate is self-signed. */
function createCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateEcKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '21200101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, base64: hextob64(certificate.getEncodedHex()) };
}

function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export function createAppStoreSigner() {
  const root = createCertificate('Test root', [CA_EXTENSION]);
  const intermediate = createCertificate('Test CA', [CA_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate('Test signer', [LEAF_EXTENSION], intermediate);
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload(payload) {
      const signedText = `${encodeJson(header)}.${encodeJson(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${signedText}.${sign('sha256', Buffer.from(signedText), key).toString('base64url')}`;
    },
  };
}
