import Svg, { Path } from "react-native-svg";

/** Iconsax has no check mark without a frame. */
export function CheckIcon({ color, size }: { color: string; size: number }) {
	return (
		<Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
			<Path
				d="m5 12.5 4.5 4.5L19 7.5"
				stroke={color}
				strokeWidth={2.4}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
}
