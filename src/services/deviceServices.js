import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openURL } from "expo-linking";
import { getNetworkStateAsync } from "expo-network";
import * as sqlite from "expo-sqlite";
import referenceAsset from "../../assets/reference.db";
import referenceInfo from "../../assets/reference.json";
import { deviceFiles } from "./files.js";
import { createPersonalData } from "./personal/personalData.js";
import { createReferenceData } from "./reference/referenceData.js";

// Both flags are optional, so only an explicit false means offline.
async function isOnline() {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected !== false && isInternetReachable !== false;
}

export const createDeviceServices = () => ({
  reference: createReferenceData({ sqlite, assetId: referenceAsset, fingerprint: referenceInfo.fingerprint }),
  personal: createPersonalData({ sqlite, keyValues: AsyncStorage }),
  connectivity: { isOnline },
  browser: { open: (url) => openURL(url) },
  files: deviceFiles,
  clipboard: { read: () => getStringAsync() },
  newUuid: () => randomUUID(),
  app: { version: Constants.expoConfig.version, blog: Constants.expoConfig.extra.blog },
});
