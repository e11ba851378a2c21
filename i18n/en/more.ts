export const more = {
  sections: { units: "Units", display: "Display", data: "Your data", about: "About" },
  speed: "Speed",
  altitude: "Altitude",
  derivedUnits: "Distance is shown in %{distanceUnit} and vertical rate in %{verticalRateUnit}.",
  layout: "Layout",
  layoutFootnote: "New recordings start in this layout.",
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  dataFootnote: "Your data is only on this phone. Export it before you change phones.",
  about: {
    title: "About Developer",
    subtitle: "Version, credits and feedback",
    version: "Version %{version}",
    tagline: "A flight recorder, journal and breathing guide for passengers.",
    messageLabel: "Message (optional)",
    messagePlaceholder: "A question, an idea or something that went wrong",
    send: "Send",
    sendHint:
      "Send opens a draft to %{email} in your mail app. Nothing leaves until you send it there.",
    sendHintWithoutAddress:
      "This version of Wingtrace has no support address. Send opens a draft in your mail app, and you choose who gets it.",
    subject: "Wingtrace %{version} feedback",
    noMailAppTitle: "Couldn’t open a mail app",
    noMailAppMessage: "Set one up and try again, or copy your message and write to:",
    noMailAppMessageWithoutAddress:
      "Set one up and try again, or copy your message to another app.",
  },
  credits: {
    title: "Credits",
    map: {
      title: "Natural Earth",
      text: "Land outlines, public domain. Packaged as world-atlas by Mike Bostock, ISC License.",
    },
    font: {
      title: "Inter",
      text: "Typeface by the Inter Project Authors, SIL Open Font License 1.1.",
    },
    icons: { title: "Ionicons", text: "Icons by Ionic, MIT License." },
  },
  disclaimer: {
    title: "Disclaimer",
    subtitle: "What the readings are for",
    estimatesTitle: "Estimates from your phone",
    notInstrumentsTitle: "Not flight instruments",
    receptionTitle: "Reception varies",
    differencesTitle: "Why the numbers differ",
    differences:
      "Your phone measures speed over the ground and GPS altitude, so they can differ from what the crew announces. Smoothness describes how still your phone is, and says nothing about the aircraft.",
    breathingTitle: "Breathing exercises",
    breathing:
      "They are for relaxation and are not medical care. If you feel unwell, stop and tell the crew.",
  },
  privacy: {
    title: "Privacy",
    subtitle: "Everything stays on this phone",
    collectionTitle: "Nothing is collected",
    collection:
      "Wingtrace has no accounts, ads or analytics, and it doesn’t connect to the internet. The developer and third parties receive nothing.",
    sensorsTitle: "Location and motion",
    sensors:
      "They are read only while you record a flight. During a recording, a notification can show the phase and elapsed time on your lock screen.",
    storageTitle: "Stored on this phone",
    storage:
      "Flights and notes are kept in the app’s own storage, which Wingtrace asks your phone to leave out of its backups. Deleting the app deletes them.",
    sharingTitle: "You choose what leaves",
    sharing:
      "Data leaves only when you export, share or send mail. Exports aren’t encrypted and show where you have been, so keep them somewhere you trust.",
    erasingTitle: "Erase it at any time",
    erasing: "Delete a single flight or note, or use Clear all data in More.",
  },
};
