import { type ReactNode, useRef, useState } from "react";
import type { ScrollViewInstance } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { DnaSection } from "@/components/detail/DnaSection";
import { MomentSection } from "@/components/detail/MomentSection";
import { NoteSection } from "@/components/detail/NoteSection";
import { PhaseSection } from "@/components/detail/PhaseSection";
import { RouteExplorer } from "@/components/detail/RouteExplorer";
import { StatsCard } from "@/components/detail/StatsCard";
import { ScreenScrollView } from "@/components/ui/Screen";
import type { FlightDetail } from "@/database/flightRepository";

interface DetailContentProps {
  detail: FlightDetail;
  onShare: () => void;
}

export function DetailContent({ detail, onShare }: DetailContentProps): ReactNode {
  const { flight, segments, moments, graphics } = detail;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  const [selectedMs, setSelectedMs] = useState<number | null>(null);
  const range = { startMs: flight.startedAtMs, endMs: flight.endedAtMs ?? flight.startedAtMs };

  function jumpToTime(timeMs: number): void {
    setSelectedMs(timeMs);
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <ScreenScrollView ref={scrollRef}>
      <RouteExplorer
        detail={detail}
        onSelect={setSelectedMs}
        range={range}
        selectedMs={selectedMs}
      />
      <StatsCard flight={flight} />
      <PhaseSection flight={flight} onJump={jumpToTime} range={range} segments={segments} />
      <MomentSection dna={graphics.dna} flight={flight} moments={moments} onJump={jumpToTime} />
      <DnaSection dna={graphics.dna} onShare={onShare} />
      <NoteSection flightId={flight.id} />
    </ScreenScrollView>
  );
}
