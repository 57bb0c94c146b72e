import {type ReactNode, useEffect, useEffectEvent} from 'react';
import type {MapViewProps} from '../../src/services/maps/MapView';

const LOAD_DELAY_MS = 300;
const PALETTES = {
  light: {land: '#EEF0EA', road: '#FFFFFF', park: '#CFE8CC', water: '#B5D8F0'},
  dark: {land: '#222B33', road: '#3B4752', park: '#1F3D33', water: '#0F1B2B'},
};
const STREETS =
  'M0 50h400M0 130h400M0 290h400M50 0v400M130 0v400M310 0v400M380 0v400';

/**
 * An invented street plan in place of the Google map. It uses plain SVG elements because
 * scenarios, which hand it in, must be importable without react-native.
 */
export function MapStandIn({
  markerTitle,
  markerColor,
  isDark,
  onLoad,
}: MapViewProps): ReactNode {
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => {
    const timer = setTimeout(() => reportLoad(), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const {land, road, park, water} = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <svg
      role="img"
      aria-label={`Map of ${markerTitle}`}
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice">
      <g transform="rotate(-14 200 200) translate(-50 -50) scale(1.25)">
        <rect width={400} height={400} fill={land} />
        <path d="M50 50h80v80H50zM230 220h80v70h-80z" fill={park} />
        <path d={STREETS} stroke={road} strokeWidth={5} />
        <path d="M0 220h400M230 0v400" stroke={road} strokeWidth={11} />
        <path d="M0 350q120-35 220-10t180-5v65H0z" fill={water} />
      </g>
      <path d="M200 204l-14-24a17 17 0 1 1 28 0z" fill={markerColor} />
      <circle cx={200} cy={170} r={6} fill={land} />
    </svg>
  );
}

/** Never calls `onLoad`, like Google Maps when its tiles cannot be fetched. */
export function FailingMapStandIn(): ReactNode {
  return null;
}
