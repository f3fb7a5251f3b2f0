import type { Formatter } from '@vieira/core';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatMegabytes({ formatQuantity }: Formatter, sizeBytes: number): string {
  return formatQuantity(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE), 'MB');
}
