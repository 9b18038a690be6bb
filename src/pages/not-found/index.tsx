import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import { NotFoundState } from "~/components/states/not-found-state";

export function NotFoundPage() {
	return (
		<Screen>
			<ScreenScrollView>
				<NotFoundState />
			</ScreenScrollView>
		</Screen>
	);
}
