import type { Position } from "@/types/flight";

export interface Airport extends Position {
  code: string;
  city: string;
  elevationM: number;
  /** Standard time, in minutes east of UTC. */
  utcOffsetMin: number;
}

type AirportRow = [
  code: string,
  city: string,
  latitudeDeg: number,
  longitudeDeg: number,
  elevationM: number,
  utcOffsetH: number,
];

const AIRPORT_ROWS: AirportRow[] = [
  ["AKL", "Auckland", -37.008, 174.792, 7, 12],
  ["AMS", "Amsterdam", 52.309, 4.764, -3, 1],
  ["ARN", "Stockholm", 59.652, 17.919, 42, 1],
  ["ATH", "Athens", 37.936, 23.945, 94, 2],
  ["BCN", "Barcelona", 41.297, 2.078, 4, 1],
  ["BKK", "Bangkok", 13.681, 100.747, 2, 7],
  ["BOS", "Boston", 42.364, -71.005, 6, -5],
  ["BRU", "Brussels", 50.901, 4.484, 56, 1],
  ["CDG", "Paris", 49.01, 2.548, 119, 1],
  ["CPH", "Copenhagen", 55.618, 12.656, 5, 1],
  ["CPT", "Cape Town", -33.965, 18.602, 46, 2],
  ["DEL", "Delhi", 28.567, 77.103, 237, 5.5],
  ["DEN", "Denver", 39.862, -104.673, 1655, -7],
  ["DOH", "Doha", 25.273, 51.608, 4, 3],
  ["DUB", "Dublin", 53.421, -6.27, 74, 0],
  ["EDI", "Edinburgh", 55.95, -3.373, 41, 0],
  ["FCO", "Rome", 41.8, 12.239, 4, 1],
  ["GRU", "São Paulo", -23.432, -46.47, 750, -3],
  ["HKG", "Hong Kong", 22.309, 113.915, 9, 8],
  ["HND", "Tokyo", 35.552, 139.78, 6, 9],
  ["HNL", "Honolulu", 21.319, -157.922, 4, -10],
  ["ICN", "Seoul", 37.469, 126.451, 7, 9],
  ["IST", "Istanbul", 41.262, 28.742, 99, 3],
  ["JFK", "New York", 40.64, -73.779, 4, -5],
  ["KEF", "Reykjavík", 63.985, -22.606, 52, 0],
  ["LAX", "Los Angeles", 33.943, -118.408, 38, -8],
  ["LHR", "London", 51.471, -0.462, 25, 0],
  ["LIS", "Lisbon", 38.774, -9.134, 114, 0],
  ["MAN", "Manchester", 53.354, -2.275, 78, 0],
  ["MEL", "Melbourne", -37.673, 144.843, 132, 10],
  ["MEX", "Mexico City", 19.436, -99.072, 2230, -6],
  ["MXP", "Milan", 45.63, 8.723, 234, 1],
  ["NCE", "Nice", 43.658, 7.216, 4, 1],
  ["OSL", "Oslo", 60.194, 11.1, 208, 1],
  ["PER", "Perth", -31.94, 115.967, 20, 8],
  ["PMI", "Palma", 39.552, 2.739, 8, 1],
  ["SCL", "Santiago", -33.393, -70.786, 474, -4],
  ["SFO", "San Francisco", 37.619, -122.375, 4, -8],
  ["SIN", "Singapore", 1.35, 103.994, 7, 8],
  ["SYD", "Sydney", -33.946, 151.177, 6, 10],
  ["YVR", "Vancouver", 49.194, -123.184, 4, -8],
  ["ZRH", "Zürich", 47.465, 8.549, 432, 1],
];

export const AIRPORTS: readonly Airport[] = AIRPORT_ROWS.map(
  ([code, city, latitudeDeg, longitudeDeg, elevationM, utcOffsetH]) => ({
    code,
    city,
    latitudeDeg,
    longitudeDeg,
    elevationM,
    utcOffsetMin: utcOffsetH * 60,
  })
);
