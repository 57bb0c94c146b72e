import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {MapView} from '../../services/maps/MapView';
import {useConnectivity} from './useConnectivity';

type MapStatus = 'loading' | 'loaded' | 'failed';

interface MapLoading {
  /** Null when the build has no Google Maps key. */
  MapView: MapView | null;
  status: MapStatus;
  markLoaded: () => void;
  retryLoading: () => void;
}

const LOAD_TIMEOUT_MS = 8000;

export function useMapLoading(): MapLoading {
  const services = useServices();
  const {isConnected, checkConnectivity} = useConnectivity();
  const [status, setStatus] = useState<MapStatus>('loading');

  useEffect(() => {
    if (status === 'loading') {
      const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  return {
    MapView: services.MapView,
    // Offline, the iOS SDK can report a load although it drew no tile.
    status: isConnected === false ? 'failed' : status,
    markLoaded: () => setStatus('loaded'),
    retryLoading() {
      checkConnectivity();
      setStatus('loading');
    },
  };
}
