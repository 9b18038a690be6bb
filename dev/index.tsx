import "@expo/metro-runtime";
import "./browser.css";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { nativeDevice } from "~/device/native";
import { App } from "~/root";
import { createBrowserDevice } from "./browser-device";

const device = Platform.OS === "web" ? createBrowserDevice() : nativeDevice;

registerRootComponent(() => <App device={device} />);
