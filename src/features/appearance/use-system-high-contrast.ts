import { useEffect, useState } from 'react';
import { useServices } from '@/services/services';

export function useSystemHighContrast(): boolean {
  const { accessibility } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    accessibility.isHighContrastEnabled().then(setIsEnabled);
    return accessibility.subscribeToHighContrast(setIsEnabled);
  }, [accessibility]);

  return isEnabled;
}
