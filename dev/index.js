import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import App from "../src/App.js";
import { createDeviceServices } from "../src/services/deviceServices.js";
import { browserFiles } from "./browserFiles.js";
import { inOneTabOnly, newTabBrowser } from "./browserTabs.js";

const device = createDeviceServices();
const services = {
  ...device,
  reference: inOneTabOnly(device.reference),
  files: browserFiles,
  browser: newTabBrowser,
};

registerRootComponent(() => <App services={services} />);
