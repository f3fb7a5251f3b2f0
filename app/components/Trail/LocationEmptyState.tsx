import { MAX_TRAIL_OFFSET_M } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { UnavailableLocation } from '../../controllers/trail/trailLocation';
import { useFormatter } from '../../hooks/useFormatter';
import { EmptyState, type ButtonProps } from '../Common';

const ICONS = {
  noWalk: 'footsteps',
  customRoute: 'map',
  noPosition: 'locate',
  farFromRoute: 'compass',
} as const;

interface LocationEmptyStateProps {
  status: UnavailableLocation['status'];
  action: ButtonProps;
}

/** Explains why the user has no position on a shared route. */
export function LocationEmptyState({ status, action }: LocationEmptyStateProps) {
  const { t } = useTranslation('trail');
  const distance = useFormatter().formatKm(MAX_TRAIL_OFFSET_M / 1000, 0);
  return (
    <EmptyState
      icon={ICONS[status]}
      accentIcons={['people', 'chatbubble-ellipses']}
      title={t(`location.${status}.title`)}
      message={t(`location.${status}.message`, { distance })}
      action={action}
    />
  );
}
