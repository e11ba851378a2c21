import type { NoteContent } from "@/types/note";

export type NoteText = Omit<NoteContent, "flightId">;

/** `{origin}` and `{destination}` stand for the cities of the note's flight. */
export const NOTE_TEXTS: readonly NoteText[] = [
  {
    timing: "during",
    title: "Sunset above the clouds",
    body: "The whole wing turned copper for about ten minutes. Nobody in my row said a word, we just took turns at the window.",
  },
  {
    timing: "before",
    title: "Packing for {destination}",
    body: "Passport, charger, the good headphones, one warm layer.\nLeave room for whatever I carry home.",
  },
  {
    timing: "after",
    title: "First evening in {destination}",
    body: "Dropped the bag and walked until my feet gave up. Dinner at a counter with six stools. Go back there before leaving.",
  },
  {
    timing: "during",
    title: "Bumpy for a while",
    body: "Seat belt sign on for twenty minutes. Three rounds of box breathing helped more than I expected, and the crew never stopped chatting.",
  },
  {
    timing: "before",
    title: "Gate snack",
    body: "A cardamom bun and a flat white, the best thing I ate in {origin}. The stand is just past security, on the left.",
  },
  {
    timing: "after",
    title: "Café list for Zürich",
    body: "From the woman in 14B: the bakery behind the opera, then the lake baths before nine, when they are still empty.",
  },
  {
    timing: "during",
    title: "",
    body: "A river down there has been following us for half an hour, shining like solder. Look up its name after landing.",
  },
  {
    timing: "after",
    title: "Softest landing yet",
    body: "I only knew we were down when the engines reversed. Bags were on the belt in {destination} before we reached it.",
  },
  {
    timing: "before",
    title: "Sit on the left next time",
    body: "Leaving {origin}, the left side gets the view and the right side gets the sun in its eyes. Anything behind row 20 clears the wing.",
  },
  {
    timing: "during",
    title: "Над облаками",
    body: "Москва осталась далеко позади. Внизу только облака, ровные, как снежное поле.",
  },
  {
    timing: "after",
    title: "窓側の席",
    body: "雲の切れ間から山が見えた。次も朝の便にしよう。",
  },
  {
    timing: "before",
    title: "Nervous, but going anyway",
    body: "Slept badly. Reminding myself that takeoff is the loud part, that it lasts about a minute, and that I have liked every place I was scared to fly to.",
  },
  {
    timing: "during",
    title: "Book finished ✈️",
    body: "Read the last ninety pages in one go somewhere between {origin} and {destination}. Lend it to Mum.",
  },
  {
    timing: "after",
    title: "Καλημέρα",
    body: "Πρώτος καφές δίπλα στη θάλασσα. Ο ουρανός χωρίς ούτε ένα σύννεφο.",
  },
  {
    timing: "before",
    title: "قبل الإقلاع",
    body: "مقعد بجانب النافذة وكتاب جديد. أتمنى أن تكون السماء صافية.",
  },
  {
    timing: "after",
    title: "What I would do differently",
    body: "Take the earlier train to the airport. Drink more water. Skip the second film and look outside instead, because the last hour into {destination} was the best part of the trip and I nearly missed it.\n\nAlso: the aisle is not worth it. It has never once been worth it.",
  },
];

export const MOMENT_LABELS: readonly (string | null)[] = [
  "Above the clouds",
  "Snowy peaks",
  "Coastline",
  "Sunrise on the wing",
  "Another plane below us",
  "City lights",
  "Coffee at last",
  null,
];
