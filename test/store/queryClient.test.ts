import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { invalidateQueriesOnWrite, queryClient } from "@/store/queryClient";

afterEach(() => queryClient.clear());

test("a write during a query's first read makes it read again", async () => {
  const database = { subscribe: jest.fn() };
  invalidateQueriesOnWrite(database);
  const [publishTopics] = database.subscribe.mock.lastCall;
  const queryFn = jest.fn().mockResolvedValueOnce("before write").mockResolvedValue("after write");
  const observer = new QueryObserver(queryClient, { queryKey: ["flights"], queryFn });
  observer.subscribe(() => undefined);

  publishTopics(["flights"]);

  await waitFor(() => expect(observer.getCurrentResult().data).toBe("after write"));
});
