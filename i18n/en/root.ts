export const root = {
  errorDetail: "Technical detail: %{detail}",
  storageFailure: {
    title: "Your flights couldn’t be opened",
    message:
      "Nothing has been deleted. Check that your phone has free storage and that Wingtrace is up to date, then try again.",
  },
  crash: {
    title: "This screen ran into a problem",
    message: "Your flights and notes are still on this phone, and a running recording carries on.",
  },
  notFound: {
    title: "There’s nothing here",
    message: "That link doesn’t lead anywhere in Wingtrace.",
    action: "Go to Home",
  },
};
