import type { Language } from '@vieira/core';
import { de } from './de';
import { en, type FollowerStrings } from './en';
import { es } from './es';
import { it } from './it';

export const FOLLOWER_STRINGS: Record<Language, FollowerStrings> = { en, es, it, de };
