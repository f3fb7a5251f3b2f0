import { decodeProtectedHeader, jwtVerify, type JWTPayload } from 'jose';
import { X509Certificate } from 'node:crypto';
import * as z from 'zod';

const certificateSchema = z
  .base64()
  .transform((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timestamp: number): boolean {
  return Date.parse(validFrom) <= timestamp && timestamp <= Date.parse(validTo);
}

/** Returns the payload of `jws`. Throws unless its `x5c` chain ends at `rootFingerprint`. */
export async function verifyAppleSignature(
  jws: string,
  rootFingerprint: string,
): Promise<JWTPayload> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  if (root.fingerprint256 !== rootFingerprint) {
    throw new Error(`Untrusted x5c root certificate ${root.fingerprint256}`);
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('The x5c certificates do not form a chain');
  }
  const { payload } = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const signedAt = z.number().parse(payload.signedDate);
  if (!chain.every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error(`An x5c certificate is not valid at signedDate ${signedAt}`);
  }
  return payload;
}
