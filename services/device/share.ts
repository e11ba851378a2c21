import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import { logFailure } from "@/services/device/logFailure";
import { writeShareImage } from "@/services/device/temporaryFiles";
import type { ShareService } from "@/services/share";

export const deviceShare: ShareService = {
  async shareView(view, message) {
    // The library's own temporary files can land in external storage, out of reach of Clear all.
    const pngBase64 = await captureRef(view, { format: "png", result: "base64" });
    const imageUri = await writeShareImage(pngBase64);
    if (Platform.OS === "ios") {
      // Not awaited: it never settles if the sheet closes after the user cancels inside a target.
      Share.share({ message, url: imageUri }).catch(logFailure("Share.share"));
    } else {
      // Neither API sends a file together with text on Android, so the image carries the summary.
      await shareAsync(imageUri, { mimeType: "image/png", dialogTitle: message });
    }
  },
};
