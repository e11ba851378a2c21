import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

const SHARE_DIRECTORY_NAME = "share";

export function deleteShareImages(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

/** Replaces the previous share image, and returns the URI of the new one. */
export async function writeShareImage(pngBase64: string): Promise<string> {
  deleteShareImages();
  // A receiving app can cache its preview by URI, so each image gets a new name.
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, `wingtrace-${Date.now()}.png`);
  file.create({ intermediates: true });
  await file.write(pngBase64, { encoding: "base64" });
  return file.uri;
}

/**
 * The iOS picker copies a file to `tmp/<bundle identifier>-Inbox`; Android opens the original.
 * Deleting by directory, never by the picked URI, cannot reach the user's own file.
 */
export function deletePickedCopies(): void {
  if (Platform.OS !== "ios") {
    return;
  }
  for (const entry of new Directory(Paths.document, "..", "tmp").list()) {
    if (entry.name.endsWith("-Inbox")) {
      entry.delete();
    }
  }
}
