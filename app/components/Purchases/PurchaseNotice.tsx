import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { PurchaseOutcome } from '../../controllers/purchases/purchases';
import { Notice } from '../Common';

const OUTCOME_TONES: Partial<Record<PurchaseOutcome, Tone>> = {
  cancelled: 'info',
  nothingToRestore: 'info',
  pending: 'warning',
  unverified: 'warning',
};

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }) {
  const { t } = useTranslation('purchases');
  return <Notice tone={OUTCOME_TONES[outcome] ?? 'danger'} message={t(`outcome.${outcome}`)} />;
}
