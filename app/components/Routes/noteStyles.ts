import type { StageNote } from '@vieira/core';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../Common';

export const NOTE_STYLES: Record<StageNote['kind'], { icon: IconName; tone: Tone }> = {
  sparse: { icon: 'trail-sign', tone: 'warning' },
  closure: { icon: 'warning', tone: 'warning' },
  ferry: { icon: 'boat', tone: 'info' },
  water: { icon: 'water', tone: 'info' },
  lodging: { icon: 'bed', tone: 'info' },
  variant: { icon: 'git-branch', tone: 'info' },
};
