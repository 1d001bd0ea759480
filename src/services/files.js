import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const deviceFiles = {
  async shareJson(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  shareText: (title, message) => Share.share({ title, message }),

  /** Any type may be picked, because some Android versions type a .json file as binary. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readBytes: () => file.bytes() };
  },
};
