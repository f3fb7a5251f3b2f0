import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';

export interface TestCertificate {
  name: string;
  certificate: X509Certificate;
  privateKey: KeyObject;
}

const DER_TAGS = { bitString: 0x03, utf8String: 0x0c, utcTime: 0x17, sequence: 0x30, set: 0x31 };
const VERSION_3_SERIAL_1 = Buffer.from('a003020102020101', 'hex');
const ECDSA_WITH_SHA256 = Buffer.from('300a06082a8648ce3d040302', 'hex');
const COMMON_NAME_OID = Buffer.from('0603550403', 'hex');
const CA_BASIC_CONSTRAINTS = Buffer.from('a310300e300c0603551d13040530030101ff', 'hex');

function encodeLength(length: number): number[] {
  if (length < 0x80) return [length];
  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeDer(tag: keyof typeof DER_TAGS, ...parts: (Buffer | string)[]): Buffer {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.from([DER_TAGS[tag], ...encodeLength(content.length), ...content]);
}

function encodeName(name: string): Buffer {
  const attribute = encodeDer('sequence', COMMON_NAME_OID, encodeDer('utf8String', name));
  return encodeDer('sequence', encodeDer('set', attribute));
}

/** Creates a P-256 CA certificate, valid from 2020 to 2049. Without `issuer` it is self-signed. */
export function createCertificate(name: string, issuer?: TestCertificate): TestCertificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const body = encodeDer(
    'sequence',
    VERSION_3_SERIAL_1,
    ECDSA_WITH_SHA256,
    encodeName(issuer?.name ?? name),
    encodeDer(
      'sequence',
      encodeDer('utcTime', '200101000000Z'),
      encodeDer('utcTime', '490101000000Z'),
    ),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    CA_BASIC_CONSTRAINTS,
  );
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey);
  const der = encodeDer(
    'sequence',
    body,
    ECDSA_WITH_SHA256,
    encodeDer('bitString', '\0', signature),
  );
  return { name, certificate: new X509Certificate(der), privateKey };
}
