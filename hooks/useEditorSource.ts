import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useServices } from "@/hooks/useServices";
import {
  type EditorSource,
  loadEditorSource,
  type NoteRouteParameters,
} from "@/journal/editorSource";

/** Reads once per editor. A cached or refetched result could replace text with an older version. */
export function useEditorSource(
  parameters: NoteRouteParameters
): UseQueryResult<EditorSource | null> {
  const { createId, database } = useServices();
  const editorId = useId();
  return useQuery({
    queryKey: ["notes", "editor", editorId, parameters.id],
    queryFn: () => loadEditorSource(database.notes, parameters, createId),
    staleTime: "static",
    gcTime: 0,
  });
}
