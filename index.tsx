import { registerRootComponent } from "expo";
import { nativeDevice } from "~/device/native";
import { App } from "~/root";

registerRootComponent(() => <App device={nativeDevice} />);
