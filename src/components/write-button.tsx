import { useIsOffline } from "~/hooks/offline";
import { Button, type ButtonProps } from "~/primitives/button";

/** A button that changes server data. It is disabled offline, and the Offline banner says why. */
export function WriteButton({ isDisabled, ...props }: ButtonProps) {
	const isOffline = useIsOffline();
	return <Button {...props} isDisabled={isDisabled || isOffline} />;
}
