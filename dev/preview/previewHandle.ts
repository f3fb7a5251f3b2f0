import type { Runtime } from '../../app/controllers/runtime/Runtime';
import type { createPreviewServices } from './createPreviewServices';

/** Lets end-to-end tests and the browser console drive the stand-ins. */
export interface PreviewHandle {
  runtime: Runtime;
  services: ReturnType<typeof createPreviewServices>;
  signIn: (credentials: { email: string; password: string }) => Promise<void>;
}

declare global {
  interface Window {
    vieira: PreviewHandle;
  }
}
