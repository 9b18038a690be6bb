import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { ActionBar } from "~/components/screen/action-bar";
import { WriteButton } from "~/components/write-button";
import { Button } from "~/primitives/button";
import { goBack } from "~/utils/navigation";

type Props = {
	label: string;
	isActive: boolean;
	isLoading: boolean;
	error: Error | null;
	onStart: () => void;
};

/** The hosted page is the main action until the account is active; then leaving is. */
export function SetupActions({
	label,
	isActive,
	isLoading,
	error,
	onStart,
}: Props) {
	const { t } = useTranslation();
	const startButton = (
		<WriteButton
			variant={isActive ? "outlined" : "filled"}
			label={label}
			isLoading={isLoading}
			onPress={onStart}
		/>
	);
	const leaveButton = (
		<Button
			variant={isActive ? "filled" : "outlined"}
			label={t(isActive ? "common.done" : "paymentSetup.skip")}
			onPress={goBack}
		/>
	);
	return (
		<ActionBar
			errorMessage={error ? getErrorMessage(error) : undefined}
			primary={isActive ? leaveButton : startButton}
			secondary={isActive ? startButton : leaveButton}
		/>
	);
}
