import { useEffect, useState } from 'react';
import { useServices } from '../common/useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribeToConnectivity(setIsOnline);
  }, [network]);
  return isOnline;
}
