import type { AccessibilityService } from '@/services/accessibility';

export function createBrowserAccessibility(): AccessibilityService {
  const contrastQuery = window.matchMedia('(prefers-contrast: more)');

  return {
    isHighContrastEnabled: async () => contrastQuery.matches,
    subscribeToHighContrast(listener) {
      const handleChange = () => listener(contrastQuery.matches);
      contrastQuery.addEventListener('change', handleChange);
      return () => contrastQuery.removeEventListener('change', handleChange);
    },
    // A web page cannot move the screen reader's focus separately from the keyboard's.
    focusView() {},
  };
}
