import type { CSSAnimationProperties } from 'react-native-reanimated';

const FLASH_STEP_MS = 500;

/** Shows a view for one step and hides it for the next, starting visible. It runs without any React render. */
export const FLASH_ANIMATION = {
  animationName: { '0%': { opacity: 1 }, '50%': { opacity: 0 }, '100%': { opacity: 0 } },
  animationDuration: 2 * FLASH_STEP_MS,
  animationTimingFunction: 'step-end',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;
