/** Lists and resolves abuse reports, with the operator's Application Default Credentials. */
import { systemClock } from '@vieira/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { listReports, RESOLUTIONS, resolveReport } from './moderation/resolveReport';

const USAGE = `Usage: npm run moderate -- PROJECT_ID list | PROJECT_ID (${RESOLUTIONS.join(' | ')}) REPORT_ID`;

async function runCommand([projectId, command, reportId]: string[]): Promise<void> {
  if (!projectId) throw new Error(USAGE);
  const app = initializeApp({ projectId });
  const clients = { auth: getAuth(app), clock: systemClock, firestore: getFirestore(app) };

  if (command === 'list') {
    const reports = await listReports(clients);
    // Printing objects escapes any terminal control characters in user-written text.
    for (const report of reports) console.log({ ...report, createdAt: new Date(report.createdAt) });
    console.log(`Open reports: ${reports.length}`);
    return;
  }
  const resolution = RESOLUTIONS.find((candidate) => candidate === command);
  if (!resolution || !reportId) throw new Error(USAGE);
  await resolveReport(clients, reportId, resolution);
  console.log(`Resolved report ${reportId}: ${resolution}`);
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
