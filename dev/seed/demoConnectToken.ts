/** The token of a demo pilgrim's QR code, for scanning without a second phone. */
export const DEMO_CONNECT_TOKEN = 'demo-pilgrim'.padEnd(43, '0');
