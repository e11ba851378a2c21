import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { SupportForm } from "@/components/more/SupportForm";
import { ServicesContext } from "@/hooks/useServices";

// The guard needs a navigator.
jest.mock("@/components/ui/UnsavedTextGuard", () => ({ UnsavedTextGuard: () => null }));

async function renderWithoutAddress(openComposer) {
  const services = { appInfo: { version: "1.2.3", supportEmail: null }, mail: { openComposer } };
  // A finite gcTime would leave a timer running after the test.
  const client = new QueryClient({
    defaultOptions: { mutations: { gcTime: Number.POSITIVE_INFINITY } },
  });
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>
        <SupportForm />
      </QueryClientProvider>
    </ServicesContext>
  );
}

describe("SupportForm without a support address", () => {
  test("says that the user chooses the recipient", async () => {
    await renderWithoutAddress(jest.fn());

    expect(screen.getByText(/has no support address.*you choose who gets it/)).toBeOnTheScreen();
  });

  test("suggests another app when the composer fails", async () => {
    await renderWithoutAddress(() => Promise.reject(new Error("No activity found")));

    await userEvent.press(screen.getByRole("button", { name: "Send" }));

    expect(await screen.findByText(/copy your message to another app/)).toBeOnTheScreen();
  });
});
