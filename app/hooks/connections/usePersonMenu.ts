import type { Person } from '@vieira/core';
import { useState } from 'react';

export interface PersonMenuTarget {
  person: Person;
  subtitle?: string;
  /** The post from which the menu was opened. A report is then about that post. */
  postId?: string;
}

type PersonMenuStep = 'menu' | 'disconnect' | 'report' | 'block' | null;

export interface PersonMenu {
  /** Kept after closing, so that a sheet keeps its text while it slides away. */
  target: PersonMenuTarget | null;
  step: PersonMenuStep;
  setStep: (step: PersonMenuStep) => void;
  openMenu: (target: PersonMenuTarget) => void;
}

/** Holds the state of `PersonMenuSheets`. */
export function usePersonMenu(): PersonMenu {
  const [target, setTarget] = useState<PersonMenuTarget | null>(null);
  const [step, setStep] = useState<PersonMenuStep>(null);

  function openMenu(nextTarget: PersonMenuTarget): void {
    setTarget(nextTarget);
    setStep('menu');
  }

  return { target, step, setStep, openMenu };
}
