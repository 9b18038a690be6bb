import Svg, { Path } from "react-native-svg";
import type { Schemas } from "~/api/client";
import type { IconSource } from "~/primitives/icon";
import {
	FacebookIcon,
	InstagramIcon,
	MusicIcon,
	WebIcon,
	YouTubeIcon,
} from "~/primitives/icons";

/** Iconsax has no icon for X. */
function XIcon({ color, size }: { color: string; size: number }) {
	return (
		<Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
			<Path
				d="M4 4h4.3L20 20h-4.3L4 4Zm15.2 0-5.8 6.8M4.8 20l5.8-6.8"
				stroke={color}
				strokeWidth={1.5}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
}

export const platformIcons: Record<Schemas["Platform"], IconSource> = {
	tiktok: MusicIcon,
	instagram: InstagramIcon,
	youtube: YouTubeIcon,
	facebook: FacebookIcon,
	x: XIcon,
	other: WebIcon,
};
