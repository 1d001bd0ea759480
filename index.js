import { registerRootComponent } from "expo";
import App from "./src/App.js";
import { createDeviceServices } from "./src/services/deviceServices.js";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
