import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NoteScreen } from "@/components/journal/NoteScreen";

export default function NoteRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ id: string; flightId?: string; timing?: string }>();
  return <NoteScreen parameters={parameters} />;
}
