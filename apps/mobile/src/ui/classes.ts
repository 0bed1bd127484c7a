import type { ClassValue } from 'clsx';
import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind classes. Where two clash, the later one wins. */
export function classes(...values: ClassValue[]): string {
  return twMerge(clsx(values));
}
