import type { LegalPage } from '@vieira/core';
import { useFormatter } from '../useFormatter';
import { useOpenUrl } from '../useOpenUrl';
import { useServices } from '../useRuntime';

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { functionClient } = useServices();
  const { language } = useFormatter();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${functionClient.getFunctionUrl(`legal/${page}`)}?lang=${language}`);
}
