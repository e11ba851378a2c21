import { QueryClient } from "@tanstack/react-query";
import type { Database, DataTopic } from "@/database/database";
import type { Unsubscribe } from "@/types/common";

/** Every query key starts with the `DataTopic` that it reads. */
declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [DataTopic, ...unknown[]];
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The data is local: it goes stale only through a write, and needs no connection.
    queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
    mutations: { networkMode: "always" },
  },
});

async function reloadTopic(topic: DataTopic): Promise<void> {
  // Invalidation alone lets a query's first read finish, and keeps its result from before the write.
  await queryClient.cancelQueries({ queryKey: [topic] });
  await queryClient.invalidateQueries({ queryKey: [topic] });
}

export function invalidateQueriesOnWrite(database: Database): Unsubscribe {
  return database.subscribe((topics) => {
    for (const topic of topics) {
      reloadTopic(topic);
    }
  });
}
