import { Stack } from "expo-router";

// A link to a record opens it on top of the tabs, so that Back leads home.
export const unstable_settings = { anchor: "(tabs)" };

export default function ProtectedLayout() {
	return <Stack screenOptions={{ headerShown: false }} />;
}
