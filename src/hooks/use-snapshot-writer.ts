import { useMemo } from 'react';
import { useServices } from '@/services/services';
import { createSnapshotWriter } from '@/store/snapshot-writer';
import { useStores } from '@/store/stores';

export function useSnapshotWriter() {
  const services = useServices();
  const stores = useStores();
  return useMemo(() => createSnapshotWriter(services, stores), [services, stores]);
}
