import type { Option } from '@/components/option-sheet';

/** Returns `presets` as ascending options, with `currentValue` added if it is not one of them. */
export function buildNumberOptions(
  presets: number[],
  currentValue: number,
  formatLabel: (value: number) => string,
): Option<number>[] {
  return [...new Set([...presets, currentValue])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatLabel(value) }));
}
