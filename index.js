import { registerRootComponent } from "expo";
import App from "./App";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
