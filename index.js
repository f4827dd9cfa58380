import { registerRootComponent } from "expo";
import App from "./App";
import { startDatabase } from "./src/hooks/startup/useStartup";
import { createDeviceServices } from "./src/services/createDeviceServices";

const services = createDeviceServices();

startDatabase(services);
registerRootComponent(() => <App services={services} />);
