export const history = {
  yearTotals: { one: "1 flight · %{distance}", other: "%{flightCount} flights · %{distance}" },
  deleteAction: "Delete flight",
  empty: {
    title: "Your flights will appear here",
    message: "Record a flight to relive its route, its phases and its own Flight DNA.",
  },
  deleteDialog: {
    title: "Delete this flight?",
    message:
      "“%{title}” will be erased for good, with its route and moments. Your notes stay in the Journal.",
    progressTitle: "Deleting the flight",
    success: "Flight deleted",
    failure: "The flight couldn’t be deleted. Nothing was changed; please try again.",
  },
};
