import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightDetailScreen } from "@/components/detail/FlightDetailScreen";

export default function FlightRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* A back swipe from anywhere on the screen would compete with dragging the profile. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <FlightDetailScreen flightId={id} key={id} />
    </>
  );
}
