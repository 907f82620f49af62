import * as z from 'zod';
import {requiredText} from './fields.ts';
import {compareNames, fold} from './text.ts';

export const maxLabels = 20;

export const maxLabelLength = 40;

/** "Arıza" and "ARIZA" are one label. The first spelling stays. */
export function distinctLabels(labels: string[]): string[] {
  const spellings = new Map<string, string>();
  for (const each of labels) {
    spellings.set(fold(each), spellings.get(fold(each)) ?? each);
  }
  return [...spellings.values()];
}

export const label = requiredText(maxLabelLength).overwrite(text =>
  text.replace(/\s+/g, ' '),
);

export const labelList = z
  .array(label)
  .max(maxLabels)
  .overwrite(distinctLabels);

/** Reads labels that are typed, or stand in one cell, with commas between them. */
export function labelsFrom(typed: string): string[] {
  const parts = typed.split(/[,;\n]/).map(part => part.trim());
  return distinctLabels(parts.filter(Boolean));
}

export function hasLabel(labels: string[], wanted: string): boolean {
  return labels.some(each => fold(each) === fold(wanted));
}

/** Every label that the tasks carry, by name. */
export function labelsAmong(tasks: {labels: string[]}[]): string[] {
  const spellings = new Set(tasks.flatMap(task => task.labels));
  return distinctLabels([...spellings].sort(compareNames));
}
