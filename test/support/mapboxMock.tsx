import { createElement, useImperativeHandle } from 'react';

function createState() {
  return {
    usedExports: new Set(),
    calls: [],
    cameraStops: [],
    shapeRenderCounts: {},
    packs: new Map(),
    listeners: new Map(),
    hasToken: false,
    queryElevation: null,
  };
}

/** What the app did with the library, and what the native side answers. */
export const mapbox = createState();

export function resetMapbox() {
  Object.assign(mapbox, createState());
}

function requireToken() {
  if (!mapbox.hasToken) {
    throw new Error('MapboxConfigurationException: the access token is blank');
  }
}

/** The wrapper drops both listeners after the state `complete`. */
export function emitPackStatus(name, fields) {
  const status = {
    name,
    state: 'active',
    percentage: 0,
    requiredResourceCount: 10,
    completedResourceCount: 0,
    completedResourceSize: 0,
    erroredResourceCount: 0,
    ...fields,
  };
  mapbox.listeners.get(name)?.onProgress({ name }, status);
  if (status.state === 'complete') {
    mapbox.listeners.delete(name);
  }
}

export function emitPackError(name) {
  mapbox.listeners.get(name)?.onError({ name }, { name, message: 'HTTP 401' });
}

const library = {
  async setAccessToken(token) {
    await Promise.resolve();
    mapbox.hasToken = true;
    mapbox.calls.push(['setAccessToken', token]);
  },
  setTelemetryEnabled(isEnabled) {
    requireToken();
    mapbox.calls.push(['setTelemetryEnabled', isEnabled]);
  },
  offlineManager: {
    async createPack(options, onProgress, onError) {
      requireToken();
      if (mapbox.packs.has(options.name)) {
        throw new Error(
          `Offline pack with name ${options.name} already exists.`,
        );
      }
      mapbox.packs.set(options.name, options);
      mapbox.listeners.set(options.name, { onProgress, onError });
    },
    getPacks: async () => [...mapbox.packs.values()],
    deletePack: async name => mapbox.packs.delete(name),
    unsubscribe: name => mapbox.listeners.delete(name),
  },
  MapView({ ref, ...props }) {
    requireToken();
    useImperativeHandle(ref, () => ({
      queryTerrainElevation: async point => mapbox.queryElevation(point),
    }));
    return createElement('MapView', props);
  },
  Camera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      setCamera: stop => mapbox.cameraStops.push(stop),
    }));
    return createElement('Camera', props);
  },
  ShapeSource(props) {
    mapbox.shapeRenderCounts[props.id] =
      (mapbox.shapeRenderCounts[props.id] ?? 0) + 1;
    return createElement('ShapeSource', props);
  },
};

/** Stands in for `@rnmapbox/maps`. Every other component is a host element of its name. */
export const MAPBOX_MODULE = new Proxy(library, {
  get(target, name) {
    mapbox.usedExports.add(name);
    return target[name] ?? name;
  },
});
