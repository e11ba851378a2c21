import type { ReactNode } from "react";
import { JournalScreen } from "@/components/journal/JournalScreen";

export default function JournalRoute(): ReactNode {
  return <JournalScreen />;
}
