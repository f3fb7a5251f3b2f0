import {
  decodeTrack,
  getCoordinates,
  getPointAtKm,
  splitTrackSegments,
  type WalkDay,
} from '@vieira/core';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { listMapItems } from '../../components/Map/mapItems';
import { buildProgressLines } from '../../components/Map/routeLayers';
import { buildTrackLines } from '../../components/Map/trackLayers';
import type { MapMarker } from '../../services/map/MapView';
import { useNearbyPosts } from '../trail/useNearbyPosts';
import { useRecords, useWalkRecords } from '../useRecords';

/** The lines are sent to the native map with each new point, so only this much route is drawn. */
const ROUTE_MARGIN_KM = 25;

/** `useNearbyPosts` filters by a clock, so it returns a new array at each of its ticks. */
function useStablePosts() {
  const latestPosts = useNearbyPosts();
  const [posts, setPosts] = useState(latestPosts);
  if (!isEqual(posts, latestPosts)) setPosts(latestPosts);
  return posts;
}

/** Returns the layers around the day's stage. Each keeps its identity until its content changes. */
export function useWalkMapLayers({ walk, route, stage, start, destination }: WalkDay) {
  const posts = useStablePosts();
  const places = useRecords('places');
  const photos = useWalkRecords('photos', walk.id);
  const { name: startName, kmAlong: dayStartKm } = start;
  const { name: endName, kmAlong: dayEndKm } = destination;
  const startKm = Math.max(Math.min(walk.startKm, dayStartKm), dayStartKm - ROUTE_MARGIN_KM);
  const endKm = Math.min(walk.endKm, dayEndKm + ROUTE_MARGIN_KM);
  const trackChunks = stage?.trackChunks;
  const trackTail = stage?.trackTail ?? '';

  const routeLines = useMemo(
    () => buildProgressLines(route, { startKm, endKm }, dayStartKm),
    [route, startKm, endKm, dayStartKm],
  );
  const chunkPoints = useMemo(() => trackChunks?.flatMap(decodeTrack) ?? [], [trackChunks]);
  const lines = useMemo(() => {
    const segments = splitTrackSegments([...chunkPoints, ...decodeTrack(trackTail)]);
    return [...routeLines, ...buildTrackLines(segments)];
  }, [routeLines, chunkPoints, trackTail]);

  const items = useMemo(
    () => listMapItems({ route, places, photos, posts }),
    [route, places, photos, posts],
  );
  const pins = useMemo(() => items.map(({ pin }) => pin), [items]);

  const markers = useMemo((): MapMarker[] => {
    const locateKm = (km: number) => getCoordinates(getPointAtKm(route.line, km));
    return [
      { id: 'start', label: startName, coordinates: locateKm(dayStartKm) },
      { id: 'destination', label: endName, coordinates: locateKm(dayEndKm) },
    ];
  }, [route, startName, dayStartKm, endName, dayEndKm]);

  return { lines, items, pins, markers };
}
