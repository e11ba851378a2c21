import { geoGraticule } from "d3-geo";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, MultiPolygon, Topology } from "topojson-specification";
import { createOutline, type Outline } from "@/graphics/map/outline";

type WorldTopology = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/** Natural Earth's map scales: 1:50 million and 1:110 million. */
export type AtlasResolution = "50m" | "110m";

export interface Atlas {
  /** Closed rings. */
  coastlines: Outline[];
  borders: Outline[];
}

const atlases: Partial<Record<AtlasResolution, Atlas>> = {};
const graticules = new Map<number, Outline[]>();

/** `require` defers the evaluation of a file until a map needs it. */
function loadTopology(resolution: AtlasResolution): WorldTopology {
  return resolution === "50m"
    ? require("world-atlas/countries-50m.json")
    : require("world-atlas/countries-110m.json");
}

function createAtlas(topology: WorldTopology): Atlas {
  const { land, countries } = topology.objects;
  const rings = (land.geometries as MultiPolygon[]).flatMap((geometry) =>
    feature(topology, geometry).geometry.coordinates.flat()
  );
  const borders = mesh(topology, countries, (first, second) => first !== second);
  return { coastlines: rings.map(createOutline), borders: borders.coordinates.map(createOutline) };
}

export function getAtlas(resolution: AtlasResolution): Atlas {
  atlases[resolution] ??= createAtlas(loadTopology(resolution));
  return atlases[resolution];
}

export function getGraticule(stepDeg: number): Outline[] {
  const outlines =
    graticules.get(stepDeg) ??
    geoGraticule()
      .step([stepDeg, stepDeg])
      .lines()
      .map((line) => createOutline(line.coordinates));
  graticules.set(stepDeg, outlines);
  return outlines;
}
