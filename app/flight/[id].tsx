import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightDetailScreen } from "@/components/detail/FlightDetailScreen";

export default function FlightRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightDetailScreen flightId={id} key={id} />;
}
